import type {
  ApiQuery,
  IncomingPayment,
  MonthlyIncome,
  OwnedListingPage,
  OwnerOverview,
  Page,
  PropertyDashboard,
} from '../types/api';
import { callApi } from './httpClient';

export function getOwnerOverview(): Promise<OwnerOverview> {
  return callApi('get', '/owner/overview');
}

export function listOwnedListings(
  query: ApiQuery<'get', '/owner/properties'>
): Promise<OwnedListingPage> {
  return callApi('get', '/owner/properties', { query });
}

export function getPropertyDashboard(id: string): Promise<PropertyDashboard> {
  return callApi('get', '/owner/properties/{id}', { params: { id } });
}

/** @param month `YYYY-MM` */
export function getMonthlyIncome(month: string): Promise<MonthlyIncome> {
  return callApi('get', '/owner/income/{month}', { params: { month } });
}

export type IncomeFilter =
  | { state: 'received'; month?: string; propertyId?: string }
  | { state: 'unpaid'; month: string }
  | { state: 'overdue' };

export function listIncomingPayments(
  { state, ...query }: IncomeFilter,
  cursor: string | undefined
): Promise<Page<IncomingPayment>> {
  return callApi('get', `/owner/payments/${state}`, { query: { ...query, cursor } });
}
