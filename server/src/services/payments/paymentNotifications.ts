import { formatRupees } from '../../domain/money.js';
import { getPaymentLabel } from '../../domain/payments.js';
import type { DueWithBooking } from '../../repositories/paymentLists.js';
import type { NewNotification } from '../notifications/sendNotifications.js';

export function buildPaidNotifications({ due, booking }: DueWithBooking): NewNotification[] {
  const label = getPaymentLabel(due);
  const body = `${formatRupees(due.amountPaise)} for ${booking.title}. The receipt is ready.`;
  const common = { body, targetId: due.id };
  return [
    { ...common, userId: due.payerId, kind: 'payment_paid', title: `${label} paid` },
    { ...common, userId: due.payeeId, kind: 'payment_received', title: `${label} received` },
  ];
}

export function buildFailedNotification({ due, booking }: DueWithBooking): NewNotification {
  return {
    userId: due.payerId,
    kind: 'payment_failed',
    title: `${getPaymentLabel(due)} payment failed`,
    body: `${formatRupees(due.amountPaise)} for ${booking.title} did not go through. You can try again.`,
    targetId: due.id,
  };
}
