import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  confirmDepositReturn,
  getSettlement,
  giveNotice,
  listOpenSettlements,
  previewNotice,
  proposeSettlement,
} from '../services/moveOut';
import type {
  Booking,
  NoticePreview,
  Settlement,
  SettlementProposal,
  SettlementSummary,
} from '../types/api';
import { playSuccessHaptic } from '../utils/haptics';
import { getBookingKey } from './useBookings';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

function getSettlementKey(bookingId: string): string[] {
  return ['settlements', bookingId];
}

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
    onSuccess: (booking) => queryClient.setQueryData(getBookingKey(bookingId), booking),
  });
}

export function useSettlement(bookingId: string): UseQueryResult<Settlement> {
  return useScreenQuery({
    queryKey: getSettlementKey(bookingId),
    queryFn: () => getSettlement(bookingId),
  });
}

/** The caller displays validation errors. */
export function useSettlementMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Settlement>
): UseMutationResult<Settlement, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn,
    onSuccess(settlement) {
      queryClient.setQueryData(getSettlementKey(settlement.bookingId), settlement);
      playSuccessHaptic();
    },
  });
}

export function useProposeSettlement(
  bookingId: string
): UseMutationResult<Settlement, Error, SettlementProposal> {
  return useSettlementMutation((proposal) => proposeSettlement(bookingId, proposal));
}

export function useConfirmDepositReturn(
  bookingId: string
): UseMutationResult<Settlement, Error, void> {
  return useSettlementMutation(() => confirmDepositReturn(bookingId));
}

export function useOpenSettlements(): PagedQuery<SettlementSummary> {
  return usePagedQuery({ queryKey: ['admin', 'openSettlements'], fetchPage: listOpenSettlements });
}
