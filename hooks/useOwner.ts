import type { UseQueryResult } from '@tanstack/react-query';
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
import { useScreenQuery } from './useScreenQuery';

export function useOwnerOverview(): UseQueryResult<OwnerOverview> {
  return useScreenQuery({ queryKey: ['owner', 'overview'], queryFn: getOwnerOverview });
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
  return useScreenQuery({
    queryKey: ['owner', 'dashboard', propertyId],
    queryFn: () => getPropertyDashboard(propertyId),
  });
}

export function useMonthlyIncome(month: string): UseQueryResult<MonthlyIncome> {
  return useScreenQuery({
    queryKey: ['owner', 'income', month],
    queryFn: () => getMonthlyIncome(month),
  });
}

export function useIncomingPayments(filter: IncomeFilter): PagedQuery<IncomingPayment> {
  return usePagedQuery({
    queryKey: ['owner', 'payments', filter],
    fetchPage: (cursor) => listIncomingPayments(filter, cursor),
  });
}
