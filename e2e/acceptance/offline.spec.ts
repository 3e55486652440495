import { ACCOUNTS } from '../support/accounts';
import { expect, HSR_LAYOUT_POSITION, test } from '../support/fixtures';
import { findSunlitFlat, SUNLIT_FLAT_TITLE } from '../support/listings';
import { restartOffline, waitUntilCached } from '../support/network';
import { getResultCards, submitSearch } from '../support/search';
import { requestVisit } from '../support/visits';

test('Home, the last results and a viewed home open after an offline restart elsewhere', async ({
  page,
  api,
}) => {
  await page.goto('/');
  await expect(page.getByTestId('listing-card')).toHaveCount(8);
  await page.getByRole('button', { name: 'See all homes' }).click();
  await submitSearch(page, '2bhk');
  await waitUntilCached(page, 'public', '"bhk":[2]');
  await getResultCards(page).first().click();
  await waitUntilCached(page, 'private', 'houseRules');
  await page.context().setGeolocation({ ...HSR_LAYOUT_POSITION, latitude: 12.95 });

  await restartOffline(page, api);

  await expect(page.getByText(/Showing details saved/)).toBeVisible();
  await expect(page.getByTestId('listing-card')).toHaveCount(8);
  await page.getByText('House', { exact: true }).click();
  await page.getByRole('button', { name: 'Show last results' }).click();
  await expect(page.getByRole('button', { name: 'Remove 2 BHK' })).toBeVisible();
  await getResultCards(page).first().click();
  await expect(page.getByRole('heading', { name: 'Amenities' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book now' })).toBeDisabled();
});

test('dues, bookings and saved homes open after an offline restart', async ({
  page,
  api,
  signInAs,
}) => {
  const tenant = await signInAs(ACCOUNTS.activeTenant);
  await tenant.put(`/saved-homes/${(await findSunlitFlat(api)).id}`);
  const [booking] = (await tenant.get('/bookings')).items;
  await page.goto('/saved');
  await waitUntilCached(page, 'private', SUNLIT_FLAT_TITLE);
  await page.getByRole('tab', { name: 'Payments' }).click();
  await waitUntilCached(page, 'private', '"payments","summary"');
  await page.goto('/bookings');
  await waitUntilCached(page, 'private', '"bookings","list"');

  await restartOffline(page, api, '/bookings');

  await expect(page.getByText(booking.title).last()).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText(SUNLIT_FLAT_TITLE)).toBeVisible();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(page.getByRole('button', { name: 'Pay now' })).toBeDisabled();
  await expect(page.getByText('Reconnect to pay.')).toBeVisible();
});

test('Retry in the banner reconnects and refreshes a restored visit', async ({
  page,
  api,
  signInAs,
}) => {
  const visit = await requestVisit(api);
  const tenant = await signInAs(ACCOUNTS.newTenant);
  await page.goto('/visits');
  await waitUntilCached(page, 'private', visit.id);
  await restartOffline(page, api, '/visits');
  await expect(page.getByText(SUNLIT_FLAT_TITLE)).toBeVisible();
  await tenant.post(`/visits/${visit.id}/cancel`);
  await page.unroute(`${api.url}/**`);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('You’re offline')).toBeHidden();
  await expect(page.getByText(SUNLIT_FLAT_TITLE)).toBeHidden();
});
