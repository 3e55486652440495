import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getMonthlyIncome,
  getOwnerOverview,
  getPropertyDashboard,
  listIncomingPayments,
  listOwnedListings,
  type IncomeFilter,
} from '../services/owners';
import type {
  IncomingPayment,
  MonthlyIncome,
  OwnedListing,
  OwnedListingPage,
  OwnerOverview,
  PropertyDashboard,
  PropertyStatus,
} from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useOwnerOverview(): UseQueryResult<OwnerOverview> {
  return useQuery({ queryKey: ['owner', 'overview'], queryFn: getOwnerOverview });
}

export function useOwnedListings(
  status: PropertyStatus | undefined
): PagedQuery<OwnedListing, OwnedListingPage> {
  return usePagedQuery({
    queryKey: ['owner', 'listings', status],
    fetchPage: (cursor) => listOwnedListings({ status, cursor }),
  });
}

export function usePropertyDashboard(propertyId: string): UseQueryResult<PropertyDashboard> {
  return useQuery({
    queryKey: ['owner', 'dashboard', propertyId],
    queryFn: () => getPropertyDashboard(propertyId),
  });
}

export function useMonthlyIncome(month: string): UseQueryResult<MonthlyIncome> {
  return useQuery({ queryKey: ['owner', 'income', month], queryFn: () => getMonthlyIncome(month) });
}

export function useIncomingPayments(filter: IncomeFilter): PagedQuery<IncomingPayment> {
  return usePagedQuery({
    queryKey: ['owner', 'payments', filter],
    fetchPage: (cursor) => listIncomingPayments(filter, cursor),
  });
}
