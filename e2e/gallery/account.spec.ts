import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/longContent';
import { goOffline } from '../support/network';
import { capturePath, captureScreen } from '../support/screenshots';

test('profile', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.evaluate(() => localStorage.setItem('chaabi.dev.pushPermission', 'granted'));
  await page.goto('/profile');
  await expect(page.getByText('1 reply')).toBeVisible();
  await captureScreen(page, 'account/profile');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScreen(page, 'account/appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'account/deletion-blocked');
});

test('profile with a long name', async ({ page, api, signInAs }) => {
  const admin = await signInAs(ACCOUNTS.admin);
  await admin.patch('/me', { name: LONG_NAME });
  await capturePath(page, '/profile', LONG_NAME, 'account/profile-long');

  await goOffline(page, api);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'account/profile-offline');
});

test('deletion', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.bookingTenant);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('This cannot be undone.')).toBeVisible();
  await captureScreen(page, 'account/deletion');
});

test('terms and privacy', async ({ page }) => {
  await page.goto('/terms');
  await expect(page.getByRole('heading', { name: 'What Chaabi is' })).toBeVisible();
  await captureScreen(page, 'account/terms');

  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await captureScreen(page, 'account/privacy');
});

test('notifications', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/notifications');
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeVisible();
  await captureScreen(page, 'notifications/list');

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeHidden();
  await captureScreen(page, 'notifications/list-read');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Payments' }).click();
  await captureScreen(page, 'notifications/settings');

  await page.evaluate(() => localStorage.setItem('chaabi.dev.pushPermission', 'denied'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await goOffline(page, api);
  await expect(page.getByText('Reconnect to change these settings.')).toBeVisible();
  await captureScreen(page, 'notifications/settings-denied-offline');
});
