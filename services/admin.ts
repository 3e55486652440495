import type { AdminAction, AdminSummary, Page } from '../types/api';
import { callApi } from './httpClient';

export function getAdminSummary(cityId: string | undefined): Promise<AdminSummary> {
  return callApi('get', '/admin/summary', { query: { cityId } });
}

export function listAdminActions(cursor: string | undefined): Promise<Page<AdminAction>> {
  return callApi('get', '/admin/actions', { query: { cursor } });
}
