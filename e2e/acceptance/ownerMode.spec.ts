import type { OwnedListing } from '../../types/api';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { completeStepsUpToPhotos, NEW_LISTING_TITLE } from '../support/listingWizard';
import { restartOffline, waitUntilCached } from '../support/network';

test('an owner archives a listing and relists it as a draft', async ({ page, signInAs }) => {
  const owner = await signInAs(ACCOUNTS.owner);
  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Owner' }).click();
  await page.getByRole('tab', { name: 'Listings' }).click();
  await page.getByRole('button', { name: 'Bright 2 BHK near ITPL' }).click();

  await page.getByRole('button', { name: 'Archive listing' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await page.getByRole('button', { name: 'Relist' }).click();

  await expect(page).toHaveURL(/listings\/edit/);
  const { items } = await owner.get('/owner/properties?status=draft');
  expect(items).toContainEqual(expect.objectContaining({ title: 'Bright 2 BHK near ITPL' }));
});

test('deleting a duplicate leaves the original and its photos', async ({ page, api, signInAs }) => {
  const title = 'Bright 2 BHK near ITPL';
  const owner = await signInAs(ACCOUNTS.owner);
  const rows = page.getByRole('button', { name: title });
  await page.goto('/owner/listings');
  await rows.click();
  await page.getByRole('button', { name: 'Duplicate listing' }).click();
  await page.getByRole('button', { name: 'Duplicate', exact: true }).click();
  await expect(page.getByLabel('Title')).toHaveValue(title);

  await page.goto('/owner/listings');
  await rows.filter({ hasText: 'Draft' }).click();
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete draft' }).click();

  await expect(rows).toHaveText([/Pending/]);
  // Runs the job that deletes unreferenced files.
  await api.advanceClock({ minutes: 1 });
  const { items } = await owner.get('/owner/properties?status=pending');
  const { cover } = items.find((listing: OwnedListing) => listing.title === title);
  await expect(await page.request.get(`${api.url}${cover.url}`)).toBeOK();
});

test('a synced draft opens offline after a restart', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/owner/listings');
  await page.getByRole('button', { name: 'Add property' }).click();
  await completeStepsUpToPhotos(page, 1);
  await page.getByRole('button', { name: 'Close the form' }).click();
  await expect(page.getByText('Step 4 of 6 is next.')).toBeVisible();
  await waitUntilCached(page, 'private', 'Lakeview Apartments');
  await waitUntilCached(page, 'private', '"draft":1');

  await restartOffline(page, api, '/owner/listings');
  const card = page.getByTestId('owned-listing').filter({ hasText: NEW_LISTING_TITLE });
  await card.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Step 4 of 6 · Rent')).toBeVisible();
});
