import type { Transaction } from '../../db/client.js';
import { ValidationError } from '../../domain/errors.js';
import { getNextRoomName, MAX_ROOM_COUNT } from '../../domain/moveIn.js';
import type { Caller } from '../../domain/users.js';
import { updateMoveInRecord } from '../../repositories/moveInRecords.js';
import { deleteRoom, findRooms, insertRooms, updateRoom } from '../../repositories/moveInRooms.js';
import type { MeterReadings, MoveInRecord, NewRoom, RoomFindings } from '../../schemas/moveIn.js';
import type { ServiceContext } from '../context.js';
import { assertRecordEditable, assertRoomsExist, lockVisibleRecord } from './recordAccess.js';
import { getMoveInRecord } from './recordDetail.js';
import { enqueueFileDeletions } from './recordErasure.js';

/** Runs `applyEdit` while the record is locked and editable, and returns the edited record. */
export async function editRecord(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  applyEdit: (tx: Transaction) => Promise<void>
): Promise<MoveInRecord> {
  await context.db.transaction(async (tx) => {
    assertRecordEditable(await lockVisibleRecord(tx, tenant, bookingId), context.clock.now());
    await applyEdit(tx);
  });
  return getMoveInRecord(context, tenant, bookingId);
}

export function saveMeterReadings(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  readings: MeterReadings
): Promise<MoveInRecord> {
  return editRecord(context, tenant, bookingId, (tx) =>
    updateMoveInRecord(tx, bookingId, readings)
  );
}

export function addRoom(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  { id, type }: NewRoom
): Promise<MoveInRecord> {
  return editRecord(context, tenant, bookingId, async (tx) => {
    const rooms = await findRooms(tx, bookingId);
    if (rooms.some((room) => room.id === id)) return;
    if (rooms.length >= MAX_ROOM_COUNT) {
      throw new ValidationError({ type: `A record has at most ${MAX_ROOM_COUNT} rooms.` });
    }
    const usedNames = rooms.map(({ name }) => name);
    const position = (rooms.at(-1)?.position ?? -1) + 1;
    await insertRooms(tx, [{ id, bookingId, name: getNextRoomName(type, usedNames), position }]);
  });
}

export function saveRoomFindings(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  roomId: string,
  findings: RoomFindings
): Promise<MoveInRecord> {
  return editRecord(context, tenant, bookingId, async (tx) => {
    await assertRoomsExist(tx, bookingId, [roomId]);
    await updateRoom(tx, roomId, findings);
  });
}

export function removeRoom(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string,
  roomId: string
): Promise<MoveInRecord> {
  return editRecord(context, tenant, bookingId, async (tx) => {
    const rooms = await findRooms(tx, bookingId);
    if (!rooms.some(({ id }) => id === roomId)) return;
    await enqueueFileDeletions(tx, await deleteRoom(tx, roomId));
  });
}
