import type { ReactNode } from 'react';
import type { PaymentDetail } from '../../types/api';
import { getPaymentAppearance } from '../../utils/payments';
import { Notice } from '../common';

interface PaymentStateNoticeProps {
  payment: PaymentDetail;
}

function getStateMessage(payment: PaymentDetail): string | null {
  const { status, isPayer, failureReason } = payment;
  if (payment.isSplit) return 'This deposit was split. Its installments are on the booking.';
  if (payment.voidedAt !== null) {
    return payment.refunds.length === 0 ? 'This no longer needs to be paid.' : null;
  }
  if (status === 'processing') {
    return isPayer
      ? 'We are confirming this with your bank. If it does not go through in 15 minutes, you can pay again.'
      : 'The tenant has made a payment, and the bank is confirming it.';
  }
  if (failureReason !== null) {
    return `${failureReason}\nIf money left your account, we will mark this paid or refund you.`;
  }
  if (status === 'overdue') {
    return isPayer
      ? 'This is past its due date. Please pay it now.'
      : 'The tenant has not paid this yet.';
  }
  return null;
}

/** Explains a state that its badge alone does not. */
export function PaymentStateNotice({ payment }: PaymentStateNoticeProps): ReactNode {
  const message = getStateMessage(payment);
  return message && <Notice tone={getPaymentAppearance(payment).tone} message={message} />;
}
