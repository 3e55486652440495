import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { enlargeResponses, LONG_NAME, LONG_TITLE } from '../support/longContent';
import { captureQueryStates } from '../support/screenStates';
import { captureScreen } from '../support/screenshots';

/** No request for this id is answered, so it needs no record. */
const RECORD_ID = '00000000-0000-4000-8000-000000000000';

const QUERY_SCREENS = [
  ['owner/overview', '/owner', '/owner/overview'],
  ['owner/listings', '/owner/listings', '/owner/properties'],
  ['owner/leases', '/owner/leases', '/bookings'],
  ['owner/rent', '/owner/rent', '/owner'],
  ['owner/dashboard', `/owner/listings/${RECORD_ID}`, '/owner/properties'],
  ['wizard/edit', `/listings/edit/${RECORD_ID}`, `/properties/${RECORD_ID}`],
] as const;

for (const [name, screenPath, apiPathPrefix] of QUERY_SCREENS) {
  test(`${name} without data`, async ({ page, api, signInAs }) => {
    await signInAs(ACCOUNTS.owner);
    await captureQueryStates(page, api, { name, screenPath, apiPathPrefix });
  });
}

test('owner screens with long names and large amounts', async ({ page, api, signInAs }) => {
  const owner = await signInAs(ACCOUNTS.owner);
  const [rentedListing] = (await owner.get('/owner/properties?status=rented')).items;
  await enlargeResponses(page, api, '/owner');
  await enlargeResponses(page, api, '/bookings');

  await page.goto('/owner');
  await expect(page.getByRole('heading', { name: 'To sign' })).toBeVisible();
  await captureScreen(page, 'owner/overview-long');

  await page.goto('/owner/listings');
  await expect(page.getByText(LONG_TITLE).first()).toBeVisible();
  await captureScreen(page, 'owner/listings-long');

  await page.getByRole('tab', { name: 'Leases' }).click();
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScreen(page, 'owner/leases-long');

  await page.goto('/owner/rent');
  await page.getByText(LONG_NAME).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'owner/rent-long');

  await page.goto(`/owner/listings/${rentedListing.id}`);
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScreen(page, 'owner/dashboard-long');
});
