import { addDays } from 'date-fns/addDays';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findSunlitFlat, SUNLIT_FLAT_TITLE } from '../support/listings';
import { goOffline, waitUntilCached } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('offline after a restart', async ({ page, api, signInAs }) => {
  const tenant = await signInAs(ACCOUNTS.activeTenant);
  const { id: propertyId } = await findSunlitFlat(api);
  await tenant.put(`/saved-homes/${propertyId}`);
  await page.goto('/');
  await expect(page.getByTestId('listing-card')).toHaveCount(8);
  await page.getByRole('button', { name: 'See all homes' }).click();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('button', { name: SUNLIT_FLAT_TITLE }).click();
  await waitUntilCached(page, 'private', 'houseRules');

  await goOffline(page, api);
  // Stands in for the phone's disk cache of photos: routing disables the browser's cache.
  await page.route(`${api.url}/**`, (route) =>
    route.request().resourceType() === 'image' ? route.continue() : route.fallback()
  );
  await page.reload();
  await expect(page.getByText('Reconnect to book')).toBeVisible();
  await captureScreen(page, 'offline/detail');

  await page.getByRole('button', { name: 'Go back' }).click();
  await captureScreen(page, 'offline/home');

  await page.getByText('House', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Show last results' })).toBeVisible();
  await captureScreen(page, 'offline/uncached-search');

  await page.clock.setSystemTime(addDays(new Date(), 2));
  await page.goto('/payments');
  await expect(page.getByText('Reconnect to pay.')).toBeVisible();
  await captureScreen(page, 'offline/dues-days-later');

  await page.getByRole('tab', { name: 'Saved' }).click();
  await captureScreen(page, 'offline/saved');
});
