import { httpClient } from '../services/httpClient';
import type { CheckoutResult, PaymentOrder } from '../types/api';
import type { CheckoutAdapter } from '../types/checkout';
import { createPrompt } from './prompt';

export const checkoutPrompt = createPrompt<PaymentOrder, 'captured' | 'failed' | 'cancelled'>();

export const fakeCheckout: CheckoutAdapter = {
  async openCheckout(order) {
    const outcome = await checkoutPrompt.requestResult(order);
    if (outcome === 'cancelled') return { type: 'cancelled' };

    const attempt = { orderId: order.orderId, outcome };
    const response = await httpClient.post<CheckoutResult>('/dev/payments', attempt);
    return outcome === 'captured' ? { type: 'success', result: response.data } : { type: 'failed' };
  },
};
