import type {
  ApiQuery,
  CheckoutResult,
  Page,
  Payment,
  PaymentDetail,
  PaymentOrder,
  PaymentSummary,
  PaymentType,
  RentReceiptYear,
} from '../types/api';
import type { DownloadRequest } from './downloads';
import { callApi } from './httpClient';

export function listPayments(
  query: ApiQuery<'get', '/payments'>,
  signal?: AbortSignal
): Promise<Page<Payment>> {
  return callApi('get', '/payments', { query, signal });
}

export function getPaymentSummary(type: PaymentType | undefined): Promise<PaymentSummary> {
  return callApi('get', '/payments/summary', { query: { type } });
}

export function getPayment(id: string): Promise<PaymentDetail> {
  return callApi('get', '/payments/{id}', { params: { id } });
}

export function createPaymentOrder(id: string): Promise<PaymentOrder> {
  return callApi('post', '/payments/{id}/order', { params: { id } });
}

export function confirmPayment(id: string, result: CheckoutResult): Promise<PaymentDetail> {
  return callApi('post', '/payments/{id}/confirm', { params: { id }, body: result });
}

export function reconcilePayment(id: string): Promise<PaymentDetail> {
  return callApi('post', '/payments/{id}/reconcile', { params: { id } });
}

export function splitDeposit(id: string): Promise<PaymentDetail> {
  return callApi('post', '/payments/{id}/split', { params: { id } });
}

export function getRentReceiptsDownload({ year, label }: RentReceiptYear): DownloadRequest {
  return {
    path: `/rent-receipts/${year}`,
    fileName: `chaabi-rent-receipts-${label}.pdf`,
    mimeType: 'application/pdf',
  };
}

export function getReceiptDownload({ id, receiptNumber }: PaymentDetail): DownloadRequest {
  return {
    path: `/payments/${id}/receipt`,
    fileName: `chaabi-receipt-${receiptNumber}.pdf`,
    mimeType: 'application/pdf',
  };
}
