import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { enlargeResponses } from '../support/longContent';
import { goOffline } from '../support/network';
import { capturePath, captureScreen } from '../support/screenshots';

test('tickets', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/support');
  await expect(page.getByText('1 reply')).toBeVisible();
  await captureScreen(page, 'support/list');

  await page.getByRole('button', { name: 'different UPI ID' }).click();
  await expect(page.getByText('This ticket is closed.')).toBeVisible();
  await captureScreen(page, 'support/thread-closed');

  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'Who do I pay maintenance to?' }).click();
  await page.getByLabel('Your reply').fill('Found it, thank you!');
  await captureScreen(page, 'support/thread');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to send your reply.')).toBeVisible();
  await captureScreen(page, 'support/thread-offline');
});

test('new ticket', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/support/new');
  await expect(page.getByText('Not about a booking')).toBeVisible();
  await captureScreen(page, 'support/new-ticket');

  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByText('Enter a subject.')).toBeVisible();
  await page.getByText('Not about a booking').click();
  await captureScreen(page, 'support/new-ticket-booking');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await goOffline(page, api);
  await expect(page.getByText('Reconnect to send your ticket.')).toBeVisible();
  await captureScreen(page, 'support/new-ticket-offline');
});

test('ticket queue', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin/tickets');
  await expect(page.getByRole('button', { name: 'Stamp duty' })).toBeVisible();
  await captureScreen(page, 'support/queue');

  await page.getByRole('button', { name: 'Stamp duty' }).click();
  await expect(page.getByLabel('Your reply')).toBeVisible();
  await captureScreen(page, 'support/queue-thread');
});

test('tickets with long names', async ({ page, api, signInAs }) => {
  const { items } = await (await signInAs(ACCOUNTS.admin)).get('/admin/tickets');
  await enlargeResponses(page, api, '/admin/tickets');
  await enlargeResponses(page, api, '/tickets');
  await capturePath(page, '/admin/tickets', 'My bank debited', 'support/queue-long');
  await capturePath(page, `/tickets/${items[0].id}`, 'My bank debited', 'support/thread-long');
});
