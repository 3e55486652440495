import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { enlargeResponses } from '../support/longContent';
import { goOffline } from '../support/network';
import { completeCheckout } from '../support/payments';
import { capturePath, captureScreen } from '../support/screenshots';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `payments/${name}`);
}

test('payments tab', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/payments');
  await captureWhenVisible(page, 'Next due', 'tab');

  await page.getByRole('button', { name: 'Rent schedule' }).click();
  await captureWhenVisible(page, 'Total rent', 'schedule');
  await page.getByRole('button', { name: 'Go back' }).click();

  await page.getByRole('button', { name: /in History/ }).click();
  await captureWhenVisible(page, 'Booking token', 'history');
  await page.getByRole('button', { name: 'Go back' }).click();

  await page.getByRole('radio', { name: 'Deposit' }).click();
  await captureWhenVisible(page, 'No deposit is due.', 'tab-filtered');

  await page.getByRole('radio', { name: 'All' }).click();
  await goOffline(page, api);
  await captureWhenVisible(page, 'Reconnect to pay.', 'tab-offline');
});

test('payments tab of a new tenant', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/payments');
  await captureWhenVisible(page, 'No payments yet', 'tab-empty');
});

test('paying a due', async ({ page, api, signInAs }) => {
  const tenant = await signInAs(ACCOUNTS.activeTenant);
  const { nextDue } = await tenant.get('/payments/summary');
  await page.goto(`/payments/${nextDue.id}`);
  await captureWhenVisible(page, 'Due date', 'due');

  await page.getByRole('button', { name: /^Pay ₹/ }).click();
  await captureWhenVisible(page, 'Test payment', 'test-sheet');

  await completeCheckout(page, 'failure');
  await captureWhenVisible(page, /Your bank declined/, 'failed');

  const { orderId } = await tenant.post(`/payments/${nextDue.id}/order`);
  const attempt = { orderId, paymentId: 'pay_Q3xkV7mT2nLp8s' };
  const result = await api.post('/dev/payments', { ...attempt, outcome: 'authorized' });
  await tenant.post(`/payments/${nextDue.id}/confirm`, result);
  await page.reload();
  await captureWhenVisible(page, 'Processing', 'processing');

  await api.post('/dev/payments', { ...attempt, outcome: 'captured' });
  await captureWhenVisible(page, 'Download PDF', 'receipt');
});

test('overdue and voided dues', async ({ page, api, signInAs }) => {
  await api.advanceClock({});
  const { nextDue } = await (await signInAs(ACCOUNTS.overdueTenant)).get('/payments/summary');
  await page.goto('/payments');
  await captureWhenVisible(page, /days overdue/, 'tab-overdue');

  await page.getByRole('button', { name: /in Upcoming/ }).click();
  await captureWhenVisible(page, /· Overdue/, 'upcoming');

  const owner = await signInAs(ACCOUNTS.owner);
  await page.goto(`/payments/${nextDue.id}`);
  await captureWhenVisible(page, /days overdue/, 'owner-overdue');

  const tenant = await signInAs(ACCOUNTS.depositTenant);
  const deposit = (await tenant.get('/payments/summary')).nextDue;
  await owner.post(`/bookings/${deposit.bookingId}/cancel`, {});
  await page.goto(`/payments/${deposit.id}`);
  await captureWhenVisible(page, 'No longer due', 'voided');
});

test('refunds', async ({ page, api, signInAs }) => {
  await api.advanceClock({});
  await signInAs(ACCOUNTS.formerTenant);
  await page.goto('/payments');
  await captureWhenVisible(page, 'Nothing due', 'tab-nothing-due');

  await page.getByRole('button', { name: /Booking token.*Refund started/ }).click();
  await captureWhenVisible(page, /5 to 7 working days/, 'refund-pending');

  await api.advanceClock({ hours: 6 });
  await page.reload();
  await captureWhenVisible(page, /Sent on/, 'refund-processed');
});

test('failed refunds', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await page.getByRole('button', { name: /Failed refunds/ }).click();
  await captureWhenVisible(page, 'Failed 5 times', 'admin-refunds');

  await page.getByRole('button', { name: 'View payment' }).click();
  await captureWhenVisible(page, 'Refund delayed', 'refund-delayed');
  await page.getByRole('button', { name: 'Go back' }).click();

  await page.getByRole('button', { name: /Retry the refund/ }).click();
  await captureWhenVisible(page, 'No failed refunds', 'admin-refunds-empty');
});

test('payments with long names and large amounts', async ({ page, api, signInAs }) => {
  const { nextDue } = await (await signInAs(ACCOUNTS.activeTenant)).get('/payments/summary');
  await enlargeResponses(page, api, '/payments');
  await capturePath(page, '/payments', 'Next due', 'payments/tab-long');
  await capturePath(page, '/payments/list/history', 'Booking token', 'payments/history-long');
  await page.goto(`/bookings/${nextDue.bookingId}/rent`);
  await captureWhenVisible(page, 'Total rent', 'schedule-long');
  await capturePath(page, `/payments/${nextDue.id}`, 'Due date', 'payments/due-long');

  await goOffline(page, api);
  await captureWhenVisible(page, 'Reconnect to pay.', 'due-offline');
});
