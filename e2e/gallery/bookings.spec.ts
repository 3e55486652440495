import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { findSunlitFlat } from '../support/listings';
import { enlargeResponses } from '../support/longContent';
import { goOffline } from '../support/network';
import { completeCheckout } from '../support/payments';
import { capturePath, captureScreen } from '../support/screenshots';

test('new booking', async ({ page, api, signInAs }) => {
  const listing = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${listing.id}/book`);
  await expect(page.getByText('What you pay')).toBeVisible();
  await captureScreen(page, 'bookings/new');

  await page.getByRole('button', { name: 'Refund policy' }).click();
  await captureScreen(page, 'bookings/refund-policy');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByText(/^Stamp duty is paid/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings/new-terms');

  await page.getByRole('button', { name: 'Pay token ₹5,000' }).click();
  await completeCheckout(page, 'cancellation');
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'bookings/token-due');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to pay.')).toBeVisible();
  await captureScreen(page, 'bookings/detail-offline');
});

test('refused booking', async ({ page, api, signInAs }) => {
  const listing = await findSunlitFlat(api);
  const booking = await findSeededBooking(await signInAs(ACCOUNTS.bookingTenant), 'tenant_to_sign');
  await page.goto(`/homes/${listing.id}/book`);
  await expect(page.getByText(/awaits its token/)).toBeVisible();
  await captureScreen(page, 'bookings/new-blocked');

  await page.goto(`/homes/${booking.propertyId}/book`);
  await expect(page.getByText('Not available to book')).toBeVisible();
  await captureScreen(page, 'bookings/new-unavailable');

  await page.getByRole('button', { name: 'See other homes' }).click();
  await expect(page.getByText('Pay your token')).toBeVisible();
  await captureScreen(page, 'bookings/next-steps');
});

test('confirmed booking', async ({ page, signInAs }) => {
  const booking = await findSeededBooking(await signInAs(ACCOUNTS.bookingTenant), 'tenant_to_sign');
  await page.goto(`/bookings/${booking.id}`);
  await expect(page.getByText('Your turn')).toBeVisible();
  await captureScreen(page, 'bookings/confirmed');

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await captureScreen(page, 'bookings/cancel-sheet');
});

const LATER_STAGES = [
  ['deposit-due', ACCOUNTS.depositTenant, 'payment_due'],
  ['active', ACCOUNTS.activeTenant, 'active'],
  ['overdue', ACCOUNTS.overdueTenant, 'active'],
  ['cancelled', ACCOUNTS.formerTenant, 'cancelled'],
  ['ended', ACCOUNTS.formerTenant, 'ended'],
] as const;

test('later stages', async ({ page, signInAs }) => {
  test.slow();
  for (const [captureName, email, stage] of LATER_STAGES) {
    const booking = await findSeededBooking(await signInAs(email), stage);
    await page.goto(`/bookings/${booking.id}`);
    await expect(page.getByRole('button', { name: 'Get help with this booking' })).toBeVisible();
    await captureScreen(page, `bookings/${captureName}`);
  }
});

test('booking list', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.owner);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Bookings and agreements' }).click();
  await expect(page.getByText('No bookings yet')).toBeVisible();
  await captureScreen(page, 'bookings/list-empty');

  await page.getByText('As owner').click();
  await expect(page.getByText('To sign', { exact: true })).toBeVisible();
  await captureScreen(page, 'bookings/list');

  await page.getByText('To sign', { exact: true }).click();
  await expect(page.getByText('Your turn')).toBeVisible();
  await captureScreen(page, 'bookings/owner-to-sign');
});

test('bookings with long names and large amounts', async ({ page, api, signInAs }) => {
  const listing = await findSunlitFlat(api);
  await enlargeResponses(page, api, `/properties/${listing.id}`);
  await enlargeResponses(page, api, '/bookings');
  const { id } = await findSeededBooking(await signInAs(ACCOUNTS.depositTenant), 'payment_due');
  await capturePath(page, `/homes/${listing.id}/book`, 'What you pay', 'bookings/new-long');
  await page.getByText('Refund policy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings/new-total-long');

  await capturePath(page, '/bookings', '/month', 'bookings/list-long');
  await capturePath(page, `/bookings/${id}`, 'Steps to move in', 'bookings/detail-long');
  await page.getByText('Move in', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings/steps-long');
});
