import { ACCOUNTS } from '../support/accounts';
import { downloadWithButton } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { completeCheckout } from '../support/payments';

test('a tenant splits a large deposit and pays the first installment', async ({
  page,
  signInAs,
}) => {
  await signInAs(ACCOUNTS.installmentTenant);
  await page.goto('/');

  await page.getByRole('button', { name: /^Pay: Deposit/ }).click();
  await page.getByRole('button', { name: /Pay in 3 installments/ }).click();
  await page.getByRole('button', { name: 'Split deposit' }).click();
  await page.getByRole('button', { name: 'Pay installment ₹95,000' }).click();
  await completeCheckout(page, 'success');

  await expect(page.getByText(/1 of 3 installments paid/)).toBeVisible();
});

test("one tap on Payments saves a financial year's rent receipts", async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.hraTenant);
  await page.goto('/payments');

  const file = await downloadWithButton(
    page.getByRole('button', { name: /Download PDF of rent receipts/ })
  );

  expect(file.fileName).toMatch(/^chaabi-rent-receipts-\d{4}-\d{2}\.pdf$/);
});
