import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking, payNextDue } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('deposit installments', async ({ page, signInAs }) => {
  const tenant = await signInAs(ACCOUNTS.installmentTenant);
  const { id } = await findSeededBooking(tenant, 'payment_due');
  await page.goto(`/bookings/${id}`);
  await expect(page.getByText('Pay in 3 installments')).toBeVisible();
  await captureScreen(page, 'installments/offer');

  await page.getByRole('button', { name: /Pay in 3 installments/ }).click();
  await captureScreen(page, 'installments/sheet');

  await page.getByRole('button', { name: 'Split deposit' }).click();
  await page.getByText(/0 of 3 installments paid/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'installments/timeline');

  await payNextDue(tenant, id);
  await page.goto('/payments');
  await expect(page.getByText(/Deposit installment 2 of 3/)).toBeVisible();
  await captureScreen(page, 'installments/payments');
});

test('HRA receipts on the Payments tab', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/payments');
  await page
    .getByRole('button', { name: /Download PDF of rent/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'tax/hra-receipts');
});

test('the TDS notice', async ({ page, api, signInAs }) => {
  // Cancelling frees a seeded home whose rent is above the TDS threshold.
  const formerTenant = await api.signIn(ACCOUNTS.installmentTenant);
  const { id, propertyId } = await findSeededBooking(formerTenant, 'payment_due');
  await formerTenant.post(`/bookings/${id}/cancel`, {});

  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${propertyId}/book`);
  await page.getByText(/TDS duties/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tax/tds-notice');
});
