import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { listFailedRefunds, retryRefund } from '../services/refunds';
import type { FailedRefund, Refund } from '../types/api';
import { showToast } from '../utils/toast';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFailedRefunds(): PagedQuery<FailedRefund> {
  return usePagedQuery({ queryKey: ['admin', 'failedRefunds'], fetchPage: listFailedRefunds });
}

export function useRetryRefund(): UseMutationResult<Refund, Error, string> {
  return useMutation({
    mutationFn: retryRefund,
    onSuccess: () =>
      showToast('success', 'Retrying the refund. It returns here if it fails again.'),
  });
}
