import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { captureScreen } from '../support/screenshots';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `payouts/${name}`);
}

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

test("an owner's payouts", async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.owner);
  await page.goto('/owner/rent');
  await captureWhenVisible(page, 'Nikhil Bhat', 'rent-tab');

  await clickButton(page, 'Payouts');
  await captureWhenVisible(page, /^On its way$/, 'overview');

  await clickButton(page, 'How payouts work');
  await captureWhenVisible(page, 'Chaabi takes no fee', 'guide');
  await clickButton(page, /^Close$/);

  await clickButton(page, 'Yearly statements');
  await captureWhenVisible(page, 'April to March', 'statements');
  await clickButton(page, /^Close$/);

  await clickButton(page, /Failed/);
  await captureWhenVisible(page, 'NEFT service', 'payout-failed');

  await clickButton(page, 'Bank account and PAN');
  await captureWhenVisible(page, 'Payouts go to this account', 'details');
});

test('an owner without a bank account', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newOwner);
  await page.goto('/payouts');
  await captureWhenVisible(page, 'No payouts yet', 'overview-empty');

  await page.goto('/owner');
  await captureWhenVisible(page, 'Add bank account', 'next-step');

  await clickButton(page, /Add bank account/);
  await captureWhenVisible(page, 'Confirm account number', 'details-form');

  await page.getByLabel('Account number', { exact: true }).fill('5010 0234');
  await clickButton(page, 'Save details');
  await captureWhenVisible(page, 'do not match', 'details-invalid');

  await goOffline(page, api);
  await captureWhenVisible(page, 'Reconnect to save', 'details-offline');
});

test('an empty payout queue', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.route(`${api.url}/admin/payable-owners*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } })
  );
  await page.goto('/admin/payouts');
  await captureWhenVisible(page, 'Nobody to pay', 'queue-empty');
});

test("the admin's payout queue", async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin/payouts');
  await captureWhenVisible(page, 'Meera Iyer', 'queue');

  await clickButton(page, 'Start payout to Meera Iyer');
  await captureWhenVisible(page, 'Account last changed', 'queue-confirm');

  await clickButton(page, 'Yes, start');
  await captureWhenVisible(page, 'Transfer to', 'transfer');

  await clickButton(page, 'Mark as failed');
  await captureWhenVisible(page, 'The owner will see this.', 'transfer-reversal');
  await clickButton(page, /^Close$/);

  await page.getByLabel('UTR', { exact: true }).fill('HDFCR52027010812345678');
  await clickButton(page, 'Mark as paid');
  await captureWhenVisible(page, 'can trace this transfer', 'transfer-paid');

  await clickButton(page, 'Go back');
  await page.getByText('History', { exact: true }).click();
  await captureWhenVisible(page, /^Failed$/, 'queue-history');
});

test('a deleted owner without a bank account', async ({ page, api, signInAs }) => {
  await api.advanceClock({ months: 12 });
  await (await api.signIn(ACCOUNTS.newOwner)).delete('/me');
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin/payouts');
  await page.getByRole('button', { name: 'Enter account' }).scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Has left Chaabi', 'queue-deleted-owner');

  await clickButton(page, 'Enter account');
  await page.getByLabel('Account holder').fill('Farah Siddiqui');
  await page.getByLabel('Account number', { exact: true }).fill('50100234567788');
  await page.getByLabel('Confirm account number').fill('50100234567788');
  await page.getByLabel('IFSC').fill('HDFC0001234');
  await page.getByLabel('PAN', { exact: true }).fill('ABCPK1234F');
  await captureWhenVisible(page, 'named in the agreement', 'deleted-owner-account');

  await goOffline(page, api);
  await captureWhenVisible(page, 'You’re offline', 'deleted-owner-account-offline');
  await goOnline(page, api);

  await clickButton(page, 'Save details');
  await captureWhenVisible(page, 'another admin has to pay', 'queue-account-entered');

  await goOffline(page, api);
  await captureWhenVisible(page, 'Reconnect to start', 'queue-offline');
});

test("the admin's booking search and refund", async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin/bookings');
  const searchField = page.getByPlaceholder('Search by name, email or phone');
  await searchField.fill('nobody');
  await captureWhenVisible(page, 'No bookings found', 'booking-search-empty');

  await searchField.fill('farah');
  await captureWhenVisible(page, 'Manoj Pillai', 'booking-search');

  await clickButton(page, /Manoj Pillai/);
  await clickButton(page, 'Cancel and refund');
  await captureWhenVisible(page, 'is refunded in full', 'booking-refund');
});
