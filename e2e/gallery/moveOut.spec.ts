import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';
import { captureScreen } from '../support/screenshots';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('notice', async ({ page, api, signInAs }) => {
  const booking = await findSeededBooking(await signInAs(ACCOUNTS.activeTenant), 'active');
  await page.goto(`/bookings/${booking.id}/notice`);
  await expect(page.getByText('New last day')).toBeVisible();
  await captureScreen(page, 'move-out/notice');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to give notice.')).toBeVisible();
  await captureScreen(page, 'move-out/notice-offline');

  await goOnline(page, api);
  await getButton(page, 'Give notice').click();
  await captureScreen(page, 'move-out/notice-dialog');

  await getButton(page, 'Yes, give notice').click();
  await expect(page.getByText(/^You gave notice/)).toBeVisible();
  await captureScreen(page, 'move-out/notice-given');

  await page.goto(`/bookings/${booking.id}/notice`);
  await expect(page.getByText('No notice is needed')).toBeVisible();
  await captureScreen(page, 'move-out/notice-refused');
});

test("tenant's review", async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.proposalTenant);
  await page.goto('/');
  await getButton(page, 'Review: Deposit proposal').click();
  await expect(page.getByText('At move-in')).toBeVisible();
  await captureScreen(page, 'move-out/proposed');

  await page.getByText('Last electricity bill').scrollIntoViewIfNeeded();
  await captureScreen(page, 'move-out/proposed-deductions');

  await getButton(page, 'Dispute').click();
  await expect(getButton(page, 'Send dispute')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('What do you disagree with?').fill('The door was broken when I moved in.');
  await captureScreen(page, 'move-out/dispute-sheet');

  await getButton(page, 'Send dispute').click();
  await expect(page.getByText('A support ticket is open.')).toBeVisible();
  await getButton(page, 'Accept').click();
  await captureScreen(page, 'move-out/accept-sheet');

  await getButton(page, 'Close').click();
  await goOffline(page, api);
  await page.getByText('You get back').scrollIntoViewIfNeeded();
  await expect(page.getByText('Reconnect to continue.')).toBeVisible();
  await captureScreen(page, 'move-out/disputed-offline');
});

test("owner's transfer", async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.settlingOwner);
  await page.goto('/owner');
  await expect(getButton(page, 'Return: Return the deposit')).toBeVisible();
  await captureScreen(page, 'move-out/overview');

  await getButton(page, 'Return: Return the deposit').click();
  await expect(page.getByText('leela@okbank')).toBeVisible();
  await captureScreen(page, 'move-out/accepted');

  await getButton(page, 'Record the transfer').click();
  await getButton(page, 'Save UTR').click();
  await expect(page.getByText(/^Copy the UTR/)).toBeVisible();
  await captureScreen(page, 'move-out/utr-sheet');
});

test("owner's deductions", async ({ page, api, signInAs }) => {
  const booking = await findSeededBooking(await api.signIn(ACCOUNTS.proposalTenant), 'ended');
  await signInAs(ACCOUNTS.settlingOwner);
  await page.goto(`/bookings/${booking.id}`);
  await expect(page.getByText('Deposit settlement')).toBeVisible();
  await captureScreen(page, 'move-out/ended-lease');

  await page.getByRole('button', { name: 'Deposit settlement' }).click();
  await getButton(page, 'Revise the proposal').click();
  await expect(getButton(page, 'Add a deduction')).toBeVisible();
  await captureScreen(page, 'move-out/proposal-form');

  await getButton(page, 'Edit New cabinet door').click();
  await captureScreen(page, 'move-out/deduction-sheet');

  await getButton(page, 'Save deduction').click();
  await goOffline(page, api);
  await expect(page.getByText('Reconnect to send your proposal.')).toBeVisible();
  await captureScreen(page, 'move-out/proposal-offline');
});

test("tenant's confirmation", async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.leavingTenant);
  await page.goto('/');
  await getButton(page, 'Confirm: Deposit sent').click();
  await getButton(page, 'I have received it').click();
  await captureScreen(page, 'move-out/confirm-dialog');

  await getButton(page, 'Yes, I received it').click();
  await expect(page.getByText('The deposit is settled')).toBeVisible();
  await captureScreen(page, 'move-out/settled');
});

test("admin's queue", async ({ page, signInAs }) => {
  const admin = await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await page.getByRole('button', { name: 'Settlements' }).click();
  await expect(page.getByText('Disputed')).toBeVisible();
  await captureScreen(page, 'move-out/queue');

  await page.getByRole('button', { name: 'Disputed' }).click();
  await getButton(page, 'Close settlement').click();
  await expect(getButton(page, 'Close and notify both')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('How was it resolved?').fill('The owner returned the deposit in full.');
  await captureScreen(page, 'move-out/close-sheet');

  await getButton(page, 'Close and notify both').click();
  await expect(page.getByText('Closed by Chaabi support')).toBeVisible();
  await captureScreen(page, 'move-out/closed');

  for (const { bookingId, amounts } of (await admin.get('/admin/settlements')).items) {
    const { version } = await admin.get(`/bookings/${bookingId}/settlement`);
    const closure = { version, arrearsPaise: amounts.arrearsPaise, note: 'Settled directly.' };
    await admin.post(`/admin/settlements/${bookingId}/close`, closure);
  }
  await page.goto('/admin/settlements');
  await expect(page.getByText('Every deposit is settled')).toBeVisible();
  await captureScreen(page, 'move-out/queue-empty');
});

test('deletion dialog', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.proposalTenant);
  await page.goto('/profile');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText(/of deposit is not settled/)).toBeVisible();
  await captureScreen(page, 'move-out/deletion-dialog');
});
