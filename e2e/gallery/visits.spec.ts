import type { VisitAvailability } from '../../types/api';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findSunlitFlat } from '../support/listings';
import { enlargeResponses } from '../support/longContent';
import { goOffline, rewriteResponses } from '../support/network';
import { capturePath, captureScreen } from '../support/screenshots';
import { advanceToVisit, requestVisit, scheduleVisit } from '../support/visits';

test('visit booking', async ({ page, api, signInAs }) => {
  const bookingPath = `/homes/${(await findSunlitFlat(api)).id}/visit`;
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(bookingPath);
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await captureScreen(page, 'visits/booking');

  await page.getByRole('button', { name: 'Confirm visit' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('No past visits')).toBeVisible();
  await captureScreen(page, 'visits/list-empty');

  await page.goto(bookingPath);
  await expect(page.getByText('You have a visit booked for this home.')).toBeVisible();
  await captureScreen(page, 'visits/booking-existing');

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await goOffline(page, api);
  await expect(page.getByText('Reconnect to confirm your visit.')).toBeVisible();
  await captureScreen(page, 'visits/reschedule-offline');
});

test('tenant visits', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/');
  await expect(page.getByText('Your next visit')).toBeVisible();
  await captureScreen(page, 'visits/home');

  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(page.getByText('Your guide')).toBeVisible();
  await captureScreen(page, 'visits/list-upcoming');

  await page.getByRole('button', { name: /Scheduled/ }).click();
  await expect(page.getByText('Your visit is free')).toBeVisible();
  await captureScreen(page, 'visits/detail-tenant');

  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: 'Book now' })).toBeVisible();
  await captureScreen(page, 'visits/list-past');
});

test('visit booking without slots', async ({ page, api, signInAs }) => {
  const { id } = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await rewriteResponses<VisitAvailability>(page, api, `/properties/${id}/slots`, (body) => ({
    ...body,
    days: body.days.map((day) => ({ ...day, slots: [] })),
  }));
  await capturePath(page, `/homes/${id}/visit`, 'No free slots', 'visits/booking-empty');
});

test('visits with long names and large amounts', async ({ page, api, signInAs }) => {
  await enlargeResponses(page, api, '/visits');
  await signInAs(ACCOUNTS.activeTenant);
  await capturePath(page, '/visits', 'Your guide', 'visits/list-long');

  await signInAs(ACCOUNTS.guide);
  await capturePath(page, '/guide', 'Done today', 'visits/guide-long');

  await goOffline(page, api);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'visits/guide-offline');
});

test('guide tasks', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.guide);
  await page.goto('/guide');
  await expect(page.getByText('Vikram Shetty')).toBeVisible();
  await captureScreen(page, 'visits/guide-today');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('button', { name: /Scheduled/ }).click();
  await expect(page.getByText('Visitor')).toBeVisible();
  await captureScreen(page, 'visits/detail-guide');

  await page.getByRole('button', { name: 'Meet at' }).click();
  await expect(page.getByLabel('Landmark')).toBeVisible();
  await captureScreen(page, 'visits/guide-meeting-point');
});

test('guide outcomes', async ({ page, api, signInAs }) => {
  const guideEmail = 'divya.hegde@example.com';
  await advanceToVisit(api, await scheduleVisit(api, guideEmail), 61);
  await signInAs(guideEmail);
  await page.goto('/guide');
  await page.getByRole('button', { name: 'No-show' }).click();
  await captureScreen(page, 'visits/guide-no-show');

  await page.getByRole('button', { name: 'Mark no-show' }).click();
  await expect(page.getByText('All done for today')).toBeVisible();
  await captureScreen(page, 'visits/guide-done');
});

test('guide assignment and slot templates', async ({ page, api, signInAs }) => {
  await advanceToVisit(api, await requestVisit(api), -20);
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await expect(page.getByText('Visit has no guide')).toBeVisible();
  await captureScreen(page, 'visits/admin-alert');

  await page.getByRole('button', { name: /to assign/ }).click();
  await expect(page.getByText('For Rohit Sharma')).toBeVisible();
  await captureScreen(page, 'visits/admin-queue');

  await page.getByRole('button', { name: 'Assign', exact: true }).first().click();
  await expect(page.getByText('Divya Hegde')).toBeVisible();
  await captureScreen(page, 'visits/admin-guides');

  await page.goto('/admin/slots');
  await page.getByRole('button', { name: 'Bengaluru' }).click();
  await expect(page.getByText('Every Monday')).toBeVisible();
  await captureScreen(page, 'visits/admin-slots');
});

test('owner visits', async ({ page, signInAs }) => {
  const owner = await signInAs(ACCOUNTS.owner);
  await page.goto('/owner');
  await page.getByRole('button', { name: /Fatima/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'visits/owner-overview');

  await page.getByRole('button', { name: 'See all visits' }).click();
  await expect(page.getByRole('button', { name: '11:00 AM Ananya' })).toBeVisible();
  await captureScreen(page, 'visits/owner-list');

  await page.getByRole('button', { name: '11:00 AM Ananya' }).click();
  await expect(page.getByText('Chaabi guide')).toBeVisible();
  await captureScreen(page, 'visits/detail-owner');

  const { items } = await owner.get('/visits?role=owner&view=all');
  await page.goto(`/owner/listings/${items[0].property.id}`);
  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(page.getByRole('button', { name: /Fatima.*Today/ })).toBeVisible();
  await captureScreen(page, 'visits/owner-dashboard');
});
