import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  completePayout,
  getPayout,
  getPayoutSummary,
  listAllPayouts,
  listOwnPayouts,
  listPayableOwners,
  reversePayout,
  saveDeletedOwnerAccount,
  savePayoutAccount,
  startPayout,
} from '../services/payouts';
import type {
  MaskedPayoutAccount,
  NewPayout,
  PayableOwner,
  Payout,
  PayoutAccountInput,
  PayoutDetail,
  PayoutReversal,
  PayoutStatus,
  PayoutSummary,
} from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

const SUMMARY_QUERY_KEY = ['payouts', 'summary'];

export type PayoutAccountUpdate = UseMutationResult<MaskedPayoutAccount, Error, PayoutAccountInput>;

type PayoutMutation<Input> = UseMutationResult<PayoutDetail, Error, Input>;

function getPayoutKey(payoutId: string): string[] {
  return ['payouts', 'detail', payoutId];
}

export function usePayoutSummary(): UseQueryResult<PayoutSummary> {
  return useScreenQuery({ queryKey: SUMMARY_QUERY_KEY, queryFn: getPayoutSummary });
}

export function useSavePayoutAccount(): PayoutAccountUpdate {
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: savePayoutAccount,
    onSuccess: (account) =>
      queryClient.setQueryData<PayoutSummary>(
        SUMMARY_QUERY_KEY,
        (summary) => summary && { ...summary, account }
      ),
  });
}

export function useSaveDeletedOwnerAccount(ownerId: string): PayoutAccountUpdate {
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (input) => saveDeletedOwnerAccount(ownerId, input),
  });
}

export function useOwnPayouts(): PagedQuery<Payout> {
  return usePagedQuery({ queryKey: ['payouts', 'list'], fetchPage: listOwnPayouts });
}

export function usePayout(payoutId: string): UseQueryResult<PayoutDetail> {
  return useScreenQuery({
    queryKey: getPayoutKey(payoutId),
    queryFn: () => getPayout(payoutId),
  });
}

export function usePayableOwners(): PagedQuery<PayableOwner> {
  return usePagedQuery({ queryKey: ['admin', 'payableOwners'], fetchPage: listPayableOwners });
}

export function useAllPayouts(status: PayoutStatus[]): PagedQuery<Payout> {
  return usePagedQuery({
    queryKey: ['admin', 'payouts', status],
    fetchPage: (cursor, signal) => listAllPayouts({ status, cursor }, signal),
  });
}

function usePayoutMutation<Input>(
  mutationFn: (input: Input) => Promise<PayoutDetail>
): PayoutMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn,
    onSuccess: (payout) => queryClient.setQueryData(getPayoutKey(payout.id), payout),
  });
}

export function useStartPayout(): PayoutMutation<NewPayout> {
  return usePayoutMutation(startPayout);
}

export function useCompletePayout(payoutId: string): PayoutMutation<string> {
  return usePayoutMutation((utr) => completePayout(payoutId, utr));
}

export function useReversePayout(payoutId: string): PayoutMutation<PayoutReversal> {
  return usePayoutMutation((reversal) => reversePayout(payoutId, reversal));
}
