import { ACCOUNTS } from '../support/accounts';
import { createConfirmedBooking, submitSignature } from '../support/bookings';
import { downloadWithButton } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { findSunlitFlat } from '../support/listings';
import { completeCheckout } from '../support/payments';

test('check 8: the breakdown shows deposit due ₹55,000 and a total of ₹80,000', async ({
  page,
  api,
  signInAs,
}) => {
  const listing = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${listing.id}`);

  await page.getByRole('button', { name: 'Book now' }).click();

  await expect(page.getByRole('radio', { name: '11 months' })).toBeChecked();
  await expect(page.getByLabel('Token, due now: ₹5,000')).toBeVisible();
  await expect(page.getByLabel('Deposit due after token: ₹55,000')).toBeVisible();
  await expect(page.getByLabel('Total before move-in: ₹80,000')).toBeVisible();
});

test('check 10: a cancelled payment sheet leaves the booking pending for 30 minutes', async ({
  page,
  api,
  signInAs,
}) => {
  const listing = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${listing.id}/book`);
  await page.getByRole('button', { name: 'Pay token ₹5,000' }).click();

  await completeCheckout(page, 'cancellation');

  await expect(page.getByRole('heading', { name: 'Awaiting token' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);

  await api.advanceClock({ minutes: 30 });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
  await expect(page.getByText('The token was not paid within 30 minutes.')).toBeVisible();
});

test('check 11: after both signatures, Download PDF saves a file', async ({
  page,
  api,
  signInAs,
}) => {
  const listing = await findSunlitFlat(api);
  const booking = await createConfirmedBooking(await signInAs(ACCOUNTS.newTenant), listing.id);
  await page.goto(`/bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Review and sign' }).click();

  await submitSignature(page, 'Rohit Sharma');
  await expect(page.getByText('Tenant signed')).toBeVisible();
  await signInAs(ACCOUNTS.owner);
  await page.goto(`/agreements/${booking.agreementId}`);
  await submitSignature(page, 'Meera Iyer');
  await expect(page.getByText('Fully signed')).toBeVisible();
  const file = await downloadWithButton(page.getByRole('button', { name: 'Download PDF' }));
  expect(file.fileName).toMatch(/^Chaabi-rental-agreement-\w{8}\.pdf$/);
  expect(file.content).toMatch(/^%PDF-/);
});

test('a tenant who cancels a confirmed booking sees the refund of the token', async ({
  page,
  api,
  signInAs,
}) => {
  const listing = await findSunlitFlat(api);
  const booking = await createConfirmedBooking(await signInAs(ACCOUNTS.newTenant), listing.id);
  await page.goto(`/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Booking cancelled' })).toBeVisible();
  await expect(page.getByText('₹5,000 refund')).toBeVisible();
});
