import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  completeStepsUpToPhotos,
  dragPhotoOverCover,
  fillAmounts,
  listOwnListings,
  NEW_LISTING_TITLE,
  openNextStep,
} from '../support/listingWizard';
import { findCity } from '../support/listings';
import { goOffline, goOnline } from '../support/network';

test.beforeEach(async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  // Home detects the city that a new listing starts in.
  await page.goto('/');
  await expect(page.getByText('Bengaluru').first()).toBeVisible();
  await page.goto('/owner/listings');
  await expect(page.getByText('No listings yet')).toBeVisible();
});

test('check 4: a listing that is submitted with 3 photos is pending and absent from search', async ({
  page,
  api,
}) => {
  await page.getByRole('button', { name: 'Add property' }).click();

  await completeStepsUpToPhotos(page, 3);
  await openNextStep(page);
  await fillAmounts(page);
  await openNextStep(page);
  await page.getByRole('checkbox', { name: 'Lift' }).click();
  await openNextStep(page);
  await page.getByRole('radio', { name: 'Right away' }).click();
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await page.getByRole('button', { name: 'Go to my listings' }).click();

  await expect(page.getByText('Sent for verification')).toBeHidden();
  await expect(page.getByRole('button', { name: NEW_LISTING_TITLE })).toContainText('Pending');
  expect(await listOwnListings(await api.signIn(ACCOUNTS.newTenant))).toMatchObject([
    { rentPaise: 25_000_00, depositPaise: 1_50_000_00, amenities: ['lift'], photos: [{}, {}, {}] },
  ]);
  const query = new URLSearchParams({ cityId: (await findCity(api)).id, q: NEW_LISTING_TITLE });
  expect((await api.get(`/properties?${query}`)).items).toEqual([]);
});

test('check 5: an 11th photo is blocked', async ({ page }) => {
  await page.getByRole('button', { name: 'Add property' }).click();
  await completeStepsUpToPhotos(page, 10);

  await page.getByRole('button', { name: 'Add photos' }).click();

  await expect(page.getByText('Maximum 10 photos')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(10);
});

test('an offline draft and its photos survive a restart, then sync once', async ({ page, api }) => {
  const owner = await api.signIn(ACCOUNTS.newTenant);
  await goOffline(page, api);
  await page.getByRole('button', { name: 'Add property' }).click();
  await completeStepsUpToPhotos(page, 2);

  await page.goto('/owner/listings');
  const listingRow = page.getByRole('button', { name: NEW_LISTING_TITLE });
  await expect(listingRow).toContainText('On this phone');
  expect(await listOwnListings(owner)).toEqual([]);
  await goOnline(page, api);

  await expect
    .poll(() => listOwnListings(owner))
    .toMatchObject([{ title: NEW_LISTING_TITLE, locality: 'HSR Layout', photos: [{}, {}] }]);
  await page.reload();
  await expect(page.getByTestId('owned-listing')).toContainText(/step 4 of 6/i);
  expect(await listOwnListings(owner)).toMatchObject([{ photos: [{}, {}] }]);
});

test('dragging a photo onto the cover makes it the cover', async ({ page, api }) => {
  const owner = await api.signIn(ACCOUNTS.newTenant);
  const listPhotoIds = async () =>
    (await listOwnListings(owner)).flatMap(({ photos }) => photos.map(({ id }) => id));
  await page.getByRole('button', { name: 'Add property' }).click();
  await completeStepsUpToPhotos(page, 3);
  await expect.poll(listPhotoIds).toHaveLength(3);
  const [firstId, secondId, thirdId] = await listPhotoIds();

  await dragPhotoOverCover(page, 'Photo 3');
  await page.mouse.up();

  await expect.poll(listPhotoIds).toEqual([thirdId, firstId, secondId]);
});
