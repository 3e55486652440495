import type {
  ApiQuery,
  MaskedPayoutAccount,
  NewPayout,
  Page,
  PayableOwner,
  Payout,
  PayoutAccountInput,
  PayoutDetail,
  PayoutReversal,
  PayoutSummary,
} from '../types/api';
import type { DownloadRequest } from './downloads';
import { callApi } from './httpClient';

export type StatementYear = PayoutSummary['statementYears'][number];

export function getPayoutSummary(): Promise<PayoutSummary> {
  return callApi('get', '/payouts/summary');
}

export function savePayoutAccount(body: PayoutAccountInput): Promise<MaskedPayoutAccount> {
  return callApi('put', '/me/payout-account', { body });
}

export function listOwnPayouts(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Payout>> {
  return callApi('get', '/payouts', { query: { cursor }, signal });
}

export function getPayout(id: string): Promise<PayoutDetail> {
  return callApi('get', '/payouts/{id}', { params: { id } });
}

export function getStatementDownload({ year, label }: StatementYear): DownloadRequest {
  return {
    path: `/payouts/statement?year=${year}`,
    fileName: `chaabi-statement-${label}.csv`,
    mimeType: 'text/csv',
  };
}

export function listPayableOwners(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<PayableOwner>> {
  return callApi('get', '/admin/payable-owners', { query: { cursor }, signal });
}

export function listAllPayouts(
  query: ApiQuery<'get', '/admin/payouts'>,
  signal: AbortSignal
): Promise<Page<Payout>> {
  return callApi('get', '/admin/payouts', { query, signal });
}

export function startPayout(body: NewPayout): Promise<PayoutDetail> {
  return callApi('post', '/admin/payouts', { body });
}

export function completePayout(id: string, utr: string): Promise<PayoutDetail> {
  return callApi('post', '/admin/payouts/{id}/complete', { params: { id }, body: { utr } });
}

export function reversePayout(id: string, body: PayoutReversal): Promise<PayoutDetail> {
  return callApi('post', '/admin/payouts/{id}/reverse', { params: { id }, body });
}

export function saveDeletedOwnerAccount(
  id: string,
  body: PayoutAccountInput
): Promise<MaskedPayoutAccount> {
  return callApi('put', '/admin/payable-owners/{id}/payout-account', { params: { id }, body });
}
