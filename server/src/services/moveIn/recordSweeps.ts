import type { Transaction } from '../../db/client.js';
import { addDaysToDate, toBusinessDate } from '../../domain/dates.js';
import {
  getLastRecordingDate,
  getUneditableReason,
  MOVE_IN_TRANSITIONS,
  RECORDING_WINDOW_DAYS,
} from '../../domain/moveIn.js';
import { toReminderTime } from '../../domain/reminderHours.js';
import { canTransition } from '../../domain/transitions.js';
import {
  findDraftsStartedBefore,
  findMoveInRecord,
  findRecordsToRemind,
  updateMoveInRecord,
} from '../../repositories/moveInRecords.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { sweepRows } from '../sweep.js';
import { hasContent, loadRooms } from './recordDetail.js';
import { buildRecordReminder } from './recordNotifications.js';
import { submitLockedDraft } from './recordSubmission.js';

async function remindTenant(tx: Transaction, bookingId: string, now: Date): Promise<void> {
  await lockBookingAndProperty(tx, bookingId);
  const row = await findMoveInRecord(tx, bookingId);
  if (!row?.record.remindAt || row.record.remindAt > now) return;

  const today = toBusinessDate(now);
  const lastDate = getLastRecordingDate(row.record.startDate);
  const remindAt = today < lastDate ? toReminderTime(lastDate) : null;
  await updateMoveInRecord(tx, bookingId, { remindAt });
  if (getUneditableReason(row, today) === null) {
    await sendNotifications(tx, [buildRecordReminder(row.booking, lastDate, today)], now);
  }
}

/** Reminds the tenant on the first and on the last day of recording. */
export function sendMoveInReminders(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  return sweepRows(context, {
    name: 'sendMoveInReminders',
    findRows: () => findRecordsToRemind(context.db, now),
    processRow: ({ id }) => context.db.transaction((tx) => remindTenant(tx, id, now)),
  });
}

async function closeDraft(tx: Transaction, bookingId: string, now: Date): Promise<void> {
  await lockBookingAndProperty(tx, bookingId);
  const row = await findMoveInRecord(tx, bookingId);
  if (!row || !canTransition(MOVE_IN_TRANSITIONS, row.record.status, 'missed')) return;

  if (row.booking.status === 'active' && hasContent(row.record, await loadRooms(tx, bookingId))) {
    await submitLockedDraft(tx, row.booking, now);
  } else {
    await updateMoveInRecord(tx, bookingId, { status: 'missed', remindAt: null });
  }
}

/** After the last day, a draft with content is submitted, so that the tenant's work still counts. */
export function closeMoveInDrafts(context: ServiceContext): Promise<void> {
  const now = context.clock.now();
  const earliestOpenDate = addDaysToDate(toBusinessDate(now), -RECORDING_WINDOW_DAYS);
  return sweepRows(context, {
    name: 'closeMoveInDrafts',
    findRows: () => findDraftsStartedBefore(context.db, earliestOpenDate),
    processRow: ({ id }) => context.db.transaction((tx) => closeDraft(tx, id, now)),
  });
}
