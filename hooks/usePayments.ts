import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getPayment, getPaymentSummary, listPayments, splitDeposit } from '../services/payments';
import type {
  Payment,
  PaymentDetail,
  PaymentSummary,
  PaymentType,
  PaymentView,
} from '../types/api';
import { showToast } from '../utils/toast';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

const PROCESSING_POLL_INTERVAL_MS = 5000;

/** One page holds the rent dues of the longest lease. */
const RENT_SCHEDULE_LIMIT = 50;

/** A processing payment settles with no action from the user, so its screen polls. */
function getPollInterval(payments: (Payment | undefined)[] = []): number | false {
  const isProcessing = payments.some((payment) => payment?.status === 'processing');
  return isProcessing && PROCESSING_POLL_INTERVAL_MS;
}

export function usePaymentSummary(type?: PaymentType): UseQueryResult<PaymentSummary> {
  return useScreenQuery({
    queryKey: ['payments', 'summary', type],
    queryFn: () => getPaymentSummary(type),
    refetchInterval: ({ state }) => getPollInterval(state.data?.upcoming),
  });
}

export function usePayment(paymentId: string): UseQueryResult<PaymentDetail> {
  return useScreenQuery({
    queryKey: ['payments', 'detail', paymentId],
    queryFn: () => getPayment(paymentId),
    refetchInterval: ({ state }) => getPollInterval([state.data]),
  });
}

export function usePaymentList(
  view: PaymentView,
  type: PaymentType | undefined
): PagedQuery<Payment> {
  return usePagedQuery({
    queryKey: ['payments', 'list', view, type],
    fetchPage: (cursor, signal) => listPayments({ view, type, cursor }, signal),
  });
}

export function useRentSchedule(bookingId: string): UseQueryResult<Payment[]> {
  return useScreenQuery({
    queryKey: ['payments', 'schedule', bookingId],
    queryFn: async () =>
      (await listPayments({ bookingId, type: 'rent', limit: RENT_SCHEDULE_LIMIT })).items,
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

export function useSplitDeposit(): UseMutationResult<PaymentDetail, Error, string> {
  return useMutation({
    mutationFn: splitDeposit,
    onSuccess: () => showToast('success', 'Your deposit is now in installments.'),
  });
}
