import { renderReceiptPdf } from '../../documents/receiptDocument.js';
import { ConflictError } from '../../domain/errors.js';
import type { FileContent } from '../../domain/files.js';
import type { ServiceContext } from '../context.js';
import type { PaymentViewer } from '../payments/paymentAccess.js';
import { getPaymentDetail } from '../payments/paymentDetail.js';

/** The PDF is rendered for each request, so it shows the current state of a refund. */
export async function getReceiptPdf(
  context: ServiceContext,
  viewer: PaymentViewer,
  paymentId: string
): Promise<FileContent> {
  const payment = await getPaymentDetail(context, viewer, paymentId);
  const { receiptNumber, paidAt } = payment;
  if (receiptNumber === null || paidAt === null) {
    throw new ConflictError('receipt_unavailable', 'The receipt is ready once this is paid.');
  }

  return {
    content: await renderReceiptPdf({ ...payment, receiptNumber, paidAt }),
    fileName: `chaabi-receipt-${receiptNumber}.pdf`,
  };
}
