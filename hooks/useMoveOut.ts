import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import { getSettlement, giveNotice, listOpenSettlements, previewNotice } from '../services/moveOut';
import type { Booking, NoticePreview, Settlement, SettlementSummary } from '../types/api';
import { playSuccessHaptic } from '../utils/haptics';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

export function useNoticePreview(bookingId: string): UseQueryResult<NoticePreview> {
  return useScreenQuery({
    queryKey: ['noticePreview', bookingId],
    queryFn: () => previewNotice(bookingId),
  });
}

export function useGiveNotice(bookingId: string): UseMutationResult<Booking, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (endDate) => giveNotice(bookingId, endDate),
    onSuccess: (booking) => queryClient.setQueryData(['bookings', bookingId], booking),
  });
}

export function useSettlement(bookingId: string): UseQueryResult<Settlement> {
  return useScreenQuery({
    queryKey: ['settlements', bookingId],
    queryFn: () => getSettlement(bookingId),
  });
}

/** The caller displays validation errors. */
export function useSettlementWrite<Input = void>(
  bookingId: string,
  sendWrite: (bookingId: string, input: Input) => Promise<Settlement>
): UseMutationResult<Settlement, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (input) => sendWrite(bookingId, input),
    onSuccess(settlement) {
      queryClient.setQueryData(['settlements', bookingId], settlement);
      playSuccessHaptic();
    },
  });
}

export function useOpenSettlements(): PagedQuery<SettlementSummary> {
  return usePagedQuery({ queryKey: ['openSettlements'], fetchPage: listOpenSettlements });
}
