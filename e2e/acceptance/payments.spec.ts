import { addDaysToDate, toBusinessDate } from '../../utils/dates';
import { ACCOUNTS } from '../support/accounts';
import { createActiveBooking } from '../support/bookings';
import { downloadWithButton } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { findSunlitFlat } from '../support/listings';
import { completeCheckout } from '../support/payments';

test('check 9: paying the token confirms the booking, hides the home and gives a receipt', async ({
  page,
  api,
  signInAs,
}) => {
  const listing = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${listing.id}/book`);

  await page.getByRole('button', { name: 'Pay token ₹5,000' }).click();
  await completeCheckout(page);

  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  const { items } = await api.get(`/properties?cityId=${listing.cityId}`);
  expect(items).not.toContainEqual(expect.objectContaining({ id: listing.id }));

  await page.goto('/payments');
  await page.getByRole('button', { name: /Booking token.*₹5,000.*Receipt/ }).click();
  const file = await downloadWithButton(page.getByRole('button', { name: 'Download PDF' }));

  expect(file.fileName).toMatch(/^chaabi-receipt-CH-\d{6}\.pdf$/);
});

test('check 12: a 6-month lease lists 6 rent dues, with a reminder 3 days before the first', async ({
  page,
  api,
  signInAs,
}) => {
  const tenant = await signInAs(ACCOUNTS.newTenant);
  const owner = await api.signIn(ACCOUNTS.owner);
  const now = await api.advanceClock({});
  const moveIn = addDaysToDate(toBusinessDate(now), 40);
  const listing = await findSunlitFlat(api);
  await createActiveBooking(tenant, owner, listing.id, { leaseMonths: 6, moveIn });
  const rentRows = page.getByRole('button', { name: / rent.*₹20,000/ });

  await page.goto('/payments');
  await page.getByRole('radio', { name: 'Rent' }).click();

  await expect(rentRows).toHaveCount(6);

  await page.getByRole('button', { name: 'Rent schedule' }).click();

  await expect(rentRows.first()).toContainText('Paid');
  await expect(rentRows).toHaveCount(6);

  await api.advanceClockTo(Date.parse(`${addDaysToDate(moveIn, -3)}T09:00:00+05:30`));
  await page.goto('/notifications');

  await expect(page.getByText('Your lease starts in 3 days')).toBeVisible();
});

test('a tenant pays overdue rent after a failed attempt', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.overdueTenant);
  await page.goto('/payments');
  await page.getByRole('button', { name: 'Pay now' }).click();
  await completeCheckout(page, 'failure');
  await expect(page.getByText('The payment did not go through. You can try again.')).toBeVisible();

  await page.getByRole('button', { name: 'Pay now' }).click();
  await completeCheckout(page);

  await expect(page.getByLabel('Paid with: UPI')).toBeVisible();
});
