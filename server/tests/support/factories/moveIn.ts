import type { MoveInRecord } from '../../../src/schemas/moveIn.js';
import { uploadRoomPhoto } from '../images.js';
import { createActiveBooking, type BookingOptions } from './bookings.js';
import type { TestUser } from './users.js';

interface Lease {
  tenant: TestUser;
  booking: { id: string };
}

export async function readMoveInRecord(user: TestUser, recordPath: string): Promise<MoveInRecord> {
  return (await user.api.get(recordPath).expect(200)).body;
}

/** `roomId` and `roomPath` are those of the record's first room. */
async function getRecordPaths({ tenant, booking }: Lease) {
  const recordPath = `/bookings/${booking.id}/move-in-record`;
  const roomId: string = (await tenant.api.get(recordPath).expect(200)).body.rooms[0].id;
  return { recordPath, roomId, roomPath: `${recordPath}/rooms/${roomId}` };
}

/** Submits a record whose first room is worn and has a photo. The clock must be in its window. */
export async function submitMoveInRecord(lease: Lease, notes = 'Scuffed wall') {
  const { tenant } = lease;
  const paths = await getRecordPaths(lease);
  await tenant.api.put(paths.roomPath, { condition: 'worn', notes }).expect(200);
  await uploadRoomPhoto(tenant, paths.roomPath).expect(200);
  const { body } = await tenant.api.post(`${paths.recordPath}/submit`).expect(200);
  return { ...paths, photoUrl: body.rooms[0].photos[0].url as string };
}

/** An active lease with an empty record. By default it starts today, 8 January 2027. */
export async function createDraftRecord(options: BookingOptions = {}) {
  const lease = await createActiveBooking({ moveIn: '2027-01-08', ...options });
  return { ...lease, ...(await getRecordPaths(lease)) };
}

export async function createSubmittedRecord(options?: BookingOptions, notes?: string) {
  const lease = await createDraftRecord(options);
  return { ...lease, ...(await submitMoveInRecord(lease, notes)) };
}
