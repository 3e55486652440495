import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { splitDeposit } from '../services/payments';
import type { PaymentDetail } from '../types/api';
import { showToast } from '../utils/toast';

export function useSplitDeposit(): UseMutationResult<PaymentDetail, Error, string> {
  return useMutation({
    mutationFn: splitDeposit,
    onSuccess: () => showToast('success', 'Your deposit is now in installments.'),
  });
}
