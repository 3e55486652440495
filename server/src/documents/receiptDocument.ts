import { formatDate, formatInstant } from '../domain/dates.js';
import { formatRupees } from '../domain/money.js';
import type { PaymentDetail, Refund } from '../schemas/payments.js';
import type { PdfBlock, PdfRow } from './pdfBlocks.js';
import { renderPdf } from './pdfDocument.js';

export type Receipt = PaymentDetail & { receiptNumber: string; paidAt: Date };

function formatRefundStatus({ amountPaise, processedAt }: Refund): string {
  const amount = formatRupees(amountPaise);
  if (processedAt === null) return `${amount} is being refunded`;
  return `${amount} refunded on ${formatInstant(processedAt, 'd MMM yyyy')}`;
}

function buildReceiptRows(receipt: Receipt): PdfRow[] {
  const { periodMonth, periodEnd, creditPaise } = receipt;
  // The refund of a second capture does not concern the payment that this receipt is for.
  const refunds = receipt.refunds.filter(
    ({ reason }) => reason === 'booking_cancelled' || reason === 'external'
  );
  const values = {
    'Paid by (tenant)': receipt.tenantName,
    'Paid to (owner)': receipt.ownerName,
    Home: `${receipt.homeTitle}, ${receipt.locality}`,
    'Rent period':
      periodMonth && periodEnd && `${formatDate(periodMonth)} to ${formatDate(periodEnd)}`,
    'Token credited': creditPaise > 0 && formatRupees(creditPaise),
    'Paid with': receipt.methodLabel,
    'Razorpay reference': receipt.gatewayPaymentId,
    Refund: refunds.map(formatRefundStatus).join(', '),
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function buildReceiptBlocks(receipt: Receipt): PdfBlock[] {
  return [
    {
      type: 'figures',
      figures: [
        { label: 'Amount paid', value: formatRupees(receipt.amountPaise), caption: receipt.label },
        {
          label: 'Paid on',
          value: formatInstant(receipt.paidAt, 'd MMMM yyyy'),
          caption: `${formatInstant(receipt.paidAt, 'h:mm a')} IST`,
        },
      ],
    },
    { type: 'rows', rows: buildReceiptRows(receipt) },
    {
      type: 'note',
      text: 'Chaabi charged no brokerage or fee on this payment. This receipt is computer-generated.',
    },
  ];
}

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  return renderPdf({
    title: receipt.voidedAt ? 'Payment receipt (booking cancelled)' : 'Payment receipt',
    subtitle: `Receipt ${receipt.receiptNumber}`,
    footer: `Payment ${receipt.id}`,
    createdAt: receipt.paidAt,
    blocks: buildReceiptBlocks(receipt),
  });
}
