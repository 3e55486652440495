import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline } from '../support/network';
import { capturePath, captureScreen } from '../support/screenshots';

test('sign-in', async ({ page, api }) => {
  await page.goto('/profile');
  await expect(page.getByRole('heading', { name: 'Sign in to continue' })).toBeVisible();
  await captureScreen(page, 'auth/guest-prompt');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen(page, 'auth/sign-in');

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await expect(page.getByRole('button', { name: 'New user' })).toBeVisible();
  await captureScreen(page, 'auth/account-chooser');

  await page.getByRole('button', { name: 'New user' }).click();
  await expect(page.getByText('Welcome to Chaabi')).toBeVisible();
  await captureScreen(page, 'auth/complete-profile');

  await page.getByLabel('Mobile number').fill('12345');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'auth/complete-profile-errors');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to save your details.')).toBeVisible();
  await captureScreen(page, 'auth/complete-profile-offline');
});

test('failed sign-in', async ({ page, api }) => {
  await failRequests(page, api, '/auth/google');
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to sign in.')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-offline');
});

test('guest prompts', async ({ page }) => {
  for (const screenName of ['saved', 'visits', 'payments', 'bookings']) {
    await capturePath(page, `/${screenName}`, 'Sign in to continue', `auth/guest-${screenName}`);
  }
});

test('name and phone', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Name and phone' }).click();
  await captureScreen(page, 'auth/personal-details');

  await page.getByLabel('Full name').fill('Ananya R');
  await goOffline(page, api);
  await expect(page.getByText('Reconnect to save your details.')).toBeVisible();
  await captureScreen(page, 'auth/personal-details-offline');

  await page.getByRole('button', { name: 'Go back' }).click();
  await captureScreen(page, 'auth/discard-changes');
});
