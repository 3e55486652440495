import type { FailedRefund, Page, Refund } from '../types/api';
import { callApi } from './httpClient';

export function listFailedRefunds(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<FailedRefund>> {
  return callApi('get', '/admin/refunds', { query: { cursor }, signal });
}

export function retryRefund(id: string): Promise<Refund> {
  return callApi('post', '/admin/refunds/{id}/retry', { params: { id } });
}
