import type { Queryable } from '../../db/client.js';
import { formatDate, toBusinessDate, toEndOfDay } from '../../domain/dates.js';
import {
  getLastRecordingDate,
  getUneditableReason,
  isAwaitingReview,
} from '../../domain/moveIn.js';
import {
  findTenantDrafts,
  findUnreviewedRecords,
  type RecordWithBooking,
} from '../../repositories/moveInRecords.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

const COMMON_FIELDS = {
  category: 'document',
  title: 'Move-in record',
  isOverdue: false,
  targetType: 'move_in_record',
  paymentId: null,
} as const;

function toRecordingStep({ record, booking }: RecordWithBooking): NextStep {
  const lastDate = getLastRecordingDate(record.startDate);
  return {
    ...COMMON_FIELDS,
    kind: 'record_move_in',
    subtitle: `By ${formatDate(lastDate, 'EEE, d MMM')}`,
    actionLabel: 'Fill in',
    dueAt: toEndOfDay(lastDate),
    targetId: booking.id,
  };
}

function toReviewStep({ record, booking }: RecordWithBooking, now: Date): NextStep {
  return {
    ...COMMON_FIELDS,
    kind: 'review_move_in',
    subtitle: booking.title,
    actionLabel: 'Review',
    dueAt: record.submittedAt ?? now,
    targetId: booking.id,
  };
}

export async function findMoveInSteps(
  db: Queryable,
  { userId, role, now }: NextStepRequest
): Promise<NextStep[]> {
  if (role === 'owner') {
    const records = await findUnreviewedRecords(db, userId);
    return records.filter(isAwaitingReview).map((row) => toReviewStep(row, now));
  }
  const today = toBusinessDate(now);
  const drafts = await findTenantDrafts(db, userId);
  return drafts.filter((row) => getUneditableReason(row, today) === null).map(toRecordingStep);
}
