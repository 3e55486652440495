import type { Transaction } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { ConflictError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { updateMoveInRecord } from '../../repositories/moveInRecords.js';
import type { MoveInRecord } from '../../schemas/moveIn.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { assertRecordEditable, lockVisibleRecord } from './recordAccess.js';
import { getMoveInRecord, hasContent, loadRooms } from './recordDetail.js';
import { buildSubmissionNotifications } from './recordNotifications.js';

export async function submitLockedDraft(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<void> {
  await updateMoveInRecord(tx, booking.id, {
    status: 'submitted',
    submittedAt: now,
    remindAt: null,
  });
  await sendNotifications(tx, buildSubmissionNotifications(booking), now);
}

export async function submitMoveInRecord(
  context: ServiceContext,
  tenant: Caller,
  bookingId: string
): Promise<MoveInRecord> {
  await context.db.transaction(async (tx) => {
    const row = await lockVisibleRecord(tx, tenant, bookingId);
    if (row.role === 'tenant' && row.record.submittedAt !== null) return;

    const now = context.clock.now();
    assertRecordEditable(row, now);
    if (!hasContent(row.record, await loadRooms(tx, bookingId))) {
      throw new ConflictError('record_empty', 'Check at least one room before you send this.');
    }
    await submitLockedDraft(tx, row.booking, now);
  });
  return getMoveInRecord(context, tenant, bookingId);
}
