import { ACCOUNTS } from '../support/accounts';
import { downloadWithButton } from '../support/downloads';
import { expect, test } from '../support/fixtures';

test('an owner adds a bank account, is paid, and downloads the statement', async ({
  page,
  signInAs,
}) => {
  await signInAs(ACCOUNTS.newOwner);
  await page.goto('/owner/rent');
  await page.getByRole('button', { name: 'Payouts' }).click();
  await page.getByRole('button', { name: /Payout details/ }).click();
  await page.getByLabel('Account number', { exact: true }).fill('0012 3456 7890');
  await page.getByLabel('Confirm account number').fill('001234567890');
  await page.getByLabel('IFSC').fill('sbin0004321');
  await page.getByLabel('PAN', { exact: true }).fill('abcps4321k');
  await page.getByRole('button', { name: 'Save details' }).click();
  await expect(page.getByLabel('Account number: •••• 7890')).toBeVisible();

  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await page.getByRole('button', { name: /Owner payouts/ }).click();
  await page.getByRole('button', { name: 'Start payout to Farah Siddiqui' }).click();
  await page.getByRole('button', { name: 'Yes, start' }).click();
  await expect(page.getByText('001234567890')).toBeVisible();
  await page.getByLabel('UTR', { exact: true }).fill('7008 1234 5678');
  await page.getByRole('button', { name: 'Mark as paid' }).click();
  await expect(page.getByLabel('UTR: 700812345678')).toBeVisible();

  await signInAs(ACCOUNTS.newOwner);
  await page.goto('/payouts');
  await expect(page.getByLabel('Paid out: ₹80,000')).toBeVisible();
  await page.getByRole('button', { name: 'Yearly statements' }).click();
  const file = await downloadWithButton(
    page.getByRole('button', { name: /Download the CSV/ }).first()
  );

  expect(file.content).toContain('UTR 700812345678,,80000.00,0.00');
});

test('an admin refunds a tenant who was refused the keys', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await page.getByRole('button', { name: 'All bookings' }).click();
  await page.getByPlaceholder('Search by name, email or phone').fill('98450 61202');
  await page.getByRole('button', { name: /Manoj Pillai/ }).click();

  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await page.getByLabel('Reason', { exact: true }).fill('The keys were not handed over.');
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('Chaabi support cancelled the booking.')).toBeVisible();
  const owner = await api.signIn(ACCOUNTS.newOwner);
  expect(await owner.get('/payouts/summary')).toMatchObject({
    heldPaise: 0,
    payablePaise: 80_000_00,
  });
});

test('a refused field is brought into view on a small phone', async ({ page, signInAs }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signInAs(ACCOUNTS.newOwner);
  await page.goto('/profile/payout-details');
  await page.getByLabel('Account holder').fill('');
  await page.getByLabel('PAN', { exact: true }).fill('ABC');

  await page.getByRole('button', { name: 'Save details' }).click();

  await expect(page.getByLabel('Account holder')).toBeFocused();
  await expect(page.getByText('Enter the name on the bank account.')).toBeInViewport();
});
