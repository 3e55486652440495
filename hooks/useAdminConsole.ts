import type { UseQueryResult } from '@tanstack/react-query';
import { getAdminSummary, listAdminActions } from '../services/admin';
import type { AdminAction, AdminSummary } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';
import { VISIT_POLL_INTERVAL_MS } from './useVisits';

export function useAdminSummary(cityId: string | undefined): UseQueryResult<AdminSummary> {
  return useScreenQuery({
    queryKey: ['admin', 'summary', cityId],
    queryFn: () => getAdminSummary(cityId),
    refetchInterval: VISIT_POLL_INTERVAL_MS,
  });
}

export function useAdminActions(): PagedQuery<AdminAction> {
  return usePagedQuery({ queryKey: ['admin', 'actions'], fetchPage: listAdminActions });
}
