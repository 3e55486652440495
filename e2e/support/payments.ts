import { expect, type Page } from '@playwright/test';
import type { Payment, PaymentDetail } from '../../types/api';
import type { ApiClient } from './apiClient';

const SHEET_BUTTONS = {
  success: 'Pay successfully',
  failure: 'Fail the payment',
  cancellation: 'Cancel payment',
};

/** Pays through the API, as the app does. */
export async function payDue(tenant: ApiClient, paymentId: string): Promise<PaymentDetail> {
  const { orderId } = await tenant.post(`/payments/${paymentId}/order`);
  const result = await tenant.post('/dev/payments', { orderId, outcome: 'captured' });
  return tenant.post(`/payments/${paymentId}/confirm`, result);
}

export async function listPayments(tenant: ApiClient, query: string): Promise<Payment[]> {
  return (await tenant.get(`/payments?${query}`)).items;
}

/** Answers the open test payment sheet, and waits until it has closed. */
export async function completeCheckout(
  page: Page,
  outcome: keyof typeof SHEET_BUTTONS = 'success'
) {
  const button = page.getByRole('button', { name: SHEET_BUTTONS[outcome] });
  await button.click();
  await expect(button).toBeHidden();
}
