import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { fillBasics, openNextStep } from '../support/listingWizard';
import { findSunlitFlat } from '../support/listings';

const TICKET = { subject: 'Is the token refundable?', message: 'I may have to change my plans.' };

async function listDraftKeys(page: Page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => key.startsWith('chaabi.listingDraft.'));
}

test("a user opens a ticket and reaches support's reply from its notification", async ({
  page,
  api,
  signInAs,
}) => {
  const tenant = await signInAs(ACCOUNTS.newTenant);
  await page.goto('/support');
  await page.getByRole('button', { name: 'New ticket' }).click();
  await page.getByLabel('Subject').fill(TICKET.subject);
  await page.getByLabel('Message').fill(TICKET.message);
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByRole('heading', { name: TICKET.subject })).toBeVisible();
  const [ticket] = (await tenant.get('/tickets')).items;
  const admin = await api.signIn(ACCOUNTS.admin);
  await admin.post(`/tickets/${ticket.id}/replies`, { message: 'Yes, in full.' });

  await page.goto('/');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Support has replied' }).click();

  await expect(page.getByText('Yes, in full.')).toBeVisible();
  await expect.poll(() => tenant.get('/tickets/unread-count')).toEqual({ unreadCount: 0 });
});

test('an admin answers and closes a ticket from the console', async ({ page, api, signInAs }) => {
  const tenant = await api.signIn(ACCOUNTS.newTenant);
  const ticket = await tenant.post('/tickets', TICKET);
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');

  await page.getByRole('button', { name: /Tickets/i }).click();
  await page.getByRole('button', { name: TICKET.subject }).click();
  await page.getByLabel('Your reply').fill('Yes, in full.');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  await page.getByRole('button', { name: 'Close ticket' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Close ticket' }).click();

  await expect(page.getByText('This ticket is closed.')).toBeVisible();
  expect(await tenant.get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'closed',
    replies: [{ side: 'support', message: 'Yes, in full.' }],
  });
});

test('a muted category is saved on the server', async ({ page, signInAs }) => {
  const tenant = await signInAs(ACCOUNTS.newTenant);
  await page.goto('/profile/notifications');

  await page.getByRole('switch', { name: 'Rent reminders' }).click();

  await expect
    .poll(() => tenant.get('/me/notification-settings'))
    .toMatchObject({ reminders: false, visits: true });
  await expect(page.getByRole('switch', { name: 'Rent reminders' })).not.toBeChecked();
});

test('the first visit request registers the phone for push', async ({ page, api, signInAs }) => {
  const listing = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${listing.id}/visit`);
  const registration = page.waitForResponse(`${api.url}/me/push-device`);

  await page.getByRole('button', { name: 'Confirm visit' }).click();

  expect((await registration).status()).toBe(204);
});

test("deleting an account ends its session and removes the phone's drafts", async ({
  page,
  signInAs,
}) => {
  const user = await signInAs(ACCOUNTS.newTenant);
  await page.goto('/owner/listings');
  await page.getByRole('button', { name: 'Add property' }).first().click();
  await fillBasics(page);
  await openNextStep(page);
  await expect.poll(() => listDraftKeys(page)).toHaveLength(1);
  await page.goto('/profile');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(user.get('/me')).rejects.toThrow('401');
  expect(await listDraftKeys(page)).toEqual([]);
});
