import type { ReactNode } from 'react';
import { getToday } from '../../services/serverClock';
import type { PaymentDetail } from '../../types/api';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { getDueAppearance } from '../../utils/payments';
import { AmountCard, DetailRow, type AmountDetails } from '../common';

interface ReceiptCardProps {
  payment: PaymentDetail;
}

function getReceiptDetails(payment: PaymentDetail): AmountDetails {
  const { paidAt, periodMonth, periodEnd, creditPaise } = payment;
  return {
    'Due date': paidAt === null && formatDate(payment.dueDate, 'EEE, d MMM yyyy'),
    'Paid on': paidAt && formatDateTime(paidAt, 'd MMM yyyy'),
    Period:
      periodMonth && periodEnd && `${formatDate(periodMonth, 'd MMM')} – ${formatDate(periodEnd)}`,
    'Token credited': creditPaise > 0 && formatRupees(creditPaise),
    Tenant: payment.tenantName,
    Owner: payment.ownerName,
    'Paid with': payment.methodLabel,
    'Receipt no.': payment.receiptNumber,
    Reference: payment.gatewayPaymentId,
  };
}

export function ReceiptCard({ payment }: ReceiptCardProps): ReactNode {
  return (
    <AmountCard
      title={payment.label}
      amountPaise={payment.amountPaise}
      isVoid={payment.voidedAt !== null}
      status={getDueAppearance(payment, getToday())}
      details={getReceiptDetails(payment)}>
      <DetailRow label="Fees" value="None" valueColor="success" />
    </AmountCard>
  );
}
