import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCurrentUser } from '../contexts/SessionContext';
import { confirmPayment, createPaymentOrder, reconcilePayment } from '../services/payments';
import type { CheckoutOutcome } from '../types/checkout';
import { playSuccessHaptic } from '../utils/haptics';
import { showToast } from '../utils/toast';
import { usePushPermissionRequests } from './usePushPermission';

const MUTATION_KEY = ['payDue'];

type PaymentOutcome = 'paid' | 'processing' | 'failed' | 'cancelled';

interface DuePayment {
  /** Shows its own toasts, and never rejects. */
  payDue: (paymentId: string) => Promise<PaymentOutcome>;
  payingId: string | null;
}

/** If the server cannot be reached now, its webhook or its reconciliation settles the due later. */
async function getPaymentOutcome(
  paymentId: string,
  checkout: CheckoutOutcome
): Promise<PaymentOutcome | 'refunding'> {
  const isSuccess = checkout.type === 'success';
  const request = isSuccess
    ? confirmPayment(paymentId, checkout.result)
    : reconcilePayment(paymentId);
  const payment = await request.catch(() => undefined);

  if (payment?.voidedAt && (isSuccess || payment.refunds.length > 0)) return 'refunding';
  if (payment?.status === 'paid' || payment?.status === 'processing') return payment.status;
  return isSuccess ? 'processing' : checkout.type;
}

function announceOutcome(outcome: PaymentOutcome | 'refunding'): void {
  if (outcome === 'paid') {
    playSuccessHaptic();
    showToast('success', 'Payment received');
  } else if (outcome === 'processing') {
    showToast('success', 'We are confirming your payment. Please do not pay again.');
  } else if (outcome === 'refunding') {
    showToast('error', 'This was no longer due, so we are refunding your payment in full.');
  } else if (outcome === 'failed') {
    showToast('error', 'The payment did not go through. You can try again.');
  }
}

export function usePayDue(): DuePayment {
  const { checkout } = useAdapters();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const { requestPermissionOnce } = usePushPermissionRequests();
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(paymentId: string) {
      const order = await createPaymentOrder(paymentId);
      return getPaymentOutcome(paymentId, await checkout.openCheckout(order, user));
    },
    onSuccess(outcome) {
      announceOutcome(outcome);
      if (outcome === 'paid') requestPermissionOnce();
    },
  });

  async function payDue(paymentId: string): Promise<PaymentOutcome> {
    // Only one checkout can be open, whichever button started it.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return 'cancelled';
    const outcome = await mutation.mutateAsync(paymentId).catch(() => 'failed' as const);
    return outcome === 'refunding' ? 'failed' : outcome;
  }

  return { payDue, payingId: mutation.isPending ? mutation.variables : null };
}
