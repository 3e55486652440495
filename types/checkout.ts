import type { CheckoutResult, PaymentOrder, User } from './api';

/** `cancelled` and `failed` do not prove that no money was taken. Only the server can tell. */
export type CheckoutOutcome =
  { type: 'success'; result: CheckoutResult } | { type: 'cancelled' } | { type: 'failed' };

export type CheckoutPayer = Pick<User, 'name' | 'email' | 'phone'>;

export interface CheckoutAdapter {
  /** Shows the payment sheet, and resolves when it closes. */
  openCheckout(order: PaymentOrder, payer: CheckoutPayer): Promise<CheckoutOutcome>;
}
