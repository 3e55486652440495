import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

async function chooseAccount(page: Page, accountName: string) {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: accountName }).click();
}

test('a new user enters a name and a phone number, then lands on Home', async ({ page }) => {
  await chooseAccount(page, 'New user');

  await page.getByLabel('Full name').fill('Nisha Verma');
  await page.getByLabel('Mobile number').fill('098765-43211');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a session survives a restart of the app', async ({ page }) => {
  await chooseAccount(page, 'Ananya Rao');
  await page.getByRole('heading', { name: 'Ananya Rao' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ananya Rao' })).toBeVisible();
});

test('signing out revokes the session on the server', async ({ page, signInAs }) => {
  const tenant = await signInAs(ACCOUNTS.newTenant);
  await page.goto('/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
  await expect(tenant.get('/me')).rejects.toThrow('401');
});
