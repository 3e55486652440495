import type { Queryable } from '../../db/client.js';
import { getNextSigner } from '../../domain/agreements.js';
import { formatInstant } from '../../domain/dates.js';
import { MAX_PAGE_SIZE } from '../../domain/paging.js';
import { findBookingRecordPage } from '../../repositories/bookingRecords.js';
import type { NextStep } from '../../schemas/nextSteps.js';
import type { NextStepRequest } from './nextStepSource.js';

export async function findSignatureSteps(
  db: Queryable,
  { userId, role, now }: NextStepRequest
): Promise<NextStep[]> {
  const { items } = await findBookingRecordPage(db, userId, {
    role,
    status: ['confirmed'],
    limit: MAX_PAGE_SIZE,
  });

  return items.flatMap(({ booking, agreement }): NextStep[] => {
    if (!agreement || !booking.expiresAt) return [];
    if (getNextSigner(booking, agreement.status, now) !== role) return [];
    return [
      {
        kind: 'sign_agreement',
        category: 'document',
        title: 'Agreement to sign',
        subtitle: `By ${formatInstant(booking.expiresAt, 'EEE, d MMM, h:mm a')}`,
        actionLabel: 'Sign',
        dueAt: booking.expiresAt,
        isOverdue: false,
        targetType: 'agreement',
        targetId: agreement.id,
        paymentId: null,
      },
    ];
  });
}
