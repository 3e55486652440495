import { ConflictError, ForbiddenError } from '../../domain/errors.js';
import { isAwaitingReview } from '../../domain/moveIn.js';
import type { Caller } from '../../domain/users.js';
import { updateMoveInRecord } from '../../repositories/moveInRecords.js';
import { updateRoom } from '../../repositories/moveInRooms.js';
import type { MoveInComments, MoveInRecord } from '../../schemas/moveIn.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { assertRoomsExist, lockVisibleRecord } from './recordAccess.js';
import { getMoveInRecord } from './recordDetail.js';
import { buildReviewNotification } from './recordNotifications.js';

interface Review extends MoveInComments {
  status: 'accepted' | 'commented';
}

async function reviewRecord(
  context: ServiceContext,
  owner: Caller,
  bookingId: string,
  { status, comment, rooms }: Review
): Promise<MoveInRecord> {
  await context.db.transaction(async (tx) => {
    const row = await lockVisibleRecord(tx, owner, bookingId);
    if (row.role !== 'owner') throw new ForbiddenError('Only the owner can answer this record.');
    if (row.record.status === status) return;
    if (!isAwaitingReview(row)) {
      throw new ConflictError(
        'record_not_in_review',
        'This record is not waiting for your answer.'
      );
    }

    const now = context.clock.now();
    const roomIds = rooms.map(({ id }) => id);
    await assertRoomsExist(tx, bookingId, roomIds);
    for (const room of rooms) await updateRoom(tx, room.id, { ownerComment: room.comment });
    await updateMoveInRecord(tx, bookingId, { status, ownerComment: comment, reviewedAt: now });
    await sendNotifications(tx, [buildReviewNotification(row.booking, status)], now);
  });
  return getMoveInRecord(context, owner, bookingId);
}

export function acceptMoveInRecord(
  context: ServiceContext,
  owner: Caller,
  bookingId: string
): Promise<MoveInRecord> {
  return reviewRecord(context, owner, bookingId, { status: 'accepted', comment: '', rooms: [] });
}

export function commentOnMoveInRecord(
  context: ServiceContext,
  owner: Caller,
  bookingId: string,
  comments: MoveInComments
): Promise<MoveInRecord> {
  return reviewRecord(context, owner, bookingId, { status: 'commented', ...comments });
}
