import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { choosePhotos } from '../support/listingWizard';
import { goOffline, goOnline } from '../support/network';
import { captureScreen } from '../support/screenshots';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `moveIn/${name}`);
}

test('a draft record', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.moveInTenant);
  await page.goto('/');
  await captureWhenVisible(page, 'Move-in record', 'next-step');

  await page.getByRole('button', { name: 'Fill in: Move-in record' }).click();
  await captureWhenVisible(page, 'Rooms checked', 'draft');

  await page.getByRole('button', { name: 'Send to owner' }).click();
  await captureWhenVisible(page, 'Send this record?', 'send');
  await page.getByRole('button', { name: 'Not yet' }).click();

  await page.getByText(/we send what you have saved/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moveIn/draft-end');

  await page.getByRole('button', { name: 'Edit meter readings' }).click();
  await page.getByRole('textbox', { name: 'Piped gas' }).fill('1.2.3');
  await page.getByRole('button', { name: 'Save readings' }).click();
  await captureWhenVisible(page, /Enter only the number/, 'meters');

  await goOffline(page, api);
  await captureWhenVisible(page, /^Reconnect/, 'meters-offline');
});

test('a room', async ({ page, api, signInAs }) => {
  const { id } = await findSeededBooking(await signInAs(ACCOUNTS.moveInTenant), 'active');
  await page.goto(`/bookings/${id}/move-in`);
  await page.getByRole('button', { name: /Kitchen/ }).click();
  await captureWhenVisible(page, '2 of 8', 'room');

  await page.getByRole('button', { name: 'View Kitchen photo 1' }).click();
  await captureWhenVisible(page, 'Photo 1 of 2', 'photo');
  await page.getByRole('button', { name: 'Close photos' }).click();

  await goOffline(page, api);
  await page.getByRole('radio', { name: 'Worn' }).click();
  await choosePhotos(page, 1);
  await captureWhenVisible(page, /^Retry$/, 'room-offline');

  await page.getByRole('button', { name: 'Keep on this phone' }).click();
  await captureWhenVisible(page, /^Not saved$/, 'draft-offline');
});

test("the owner's review", async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.reviewingOwner);
  await page.goto('/owner');
  await captureWhenVisible(page, 'Move-in record', 'owner-overview');

  await page.getByRole('button', { name: 'Review: Move-in record' }).click();
  await captureWhenVisible(page, 'Sent by the tenant', 'review');

  await page.getByRole('button', { name: 'Comment' }).click();
  await page.getByLabel('General comment').fill('The chimney light worked on the day.');
  await captureWhenVisible(page, 'Your comments', 'comments');

  await goOffline(page, api);
  await captureWhenVisible(page, /^Reconnect/, 'comments-offline');

  await goOnline(page, api);
  await page.getByRole('button', { name: 'Send comments' }).click();
  await captureWhenVisible(page, /This record is final/, 'final');
});

test('a record without content', async ({ page, signInAs }) => {
  const { id } = await findSeededBooking(await signInAs(ACCOUNTS.overdueTenant), 'active');
  await page.goto(`/bookings/${id}/move-in`);
  await captureWhenVisible(page, 'No record was made', 'missed');
});
