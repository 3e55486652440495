import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { choosePhotos } from '../support/listingWizard';
import { goOffline, goOnline } from '../support/network';

test('a tenant records a room with a photo, and the owner sees and accepts it', async ({
  page,
  signInAs,
}) => {
  const { id } = await findSeededBooking(await signInAs(ACCOUNTS.moveInTenant), 'active');
  await page.goto(`/bookings/${id}`);
  await page.getByRole('button', { name: 'Move-in record' }).click();
  await page.getByRole('button', { name: 'Add a room' }).click();
  await page.getByRole('radio', { name: 'Balcony' }).click();
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('The railing is rusty.');
  await choosePhotos(page, 1);
  await expect(page.getByRole('button', { name: 'View Balcony photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Send to owner' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('In review')).toBeVisible();

  await signInAs(ACCOUNTS.reviewingOwner);
  await page.goto(`/bookings/${id}/move-in`);
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Yes, accept' }).click();

  await expect(page.getByText(/This record is final/)).toBeVisible();
  await page.getByText('The railing is rusty.').scrollIntoViewIfNeeded();
  const photo = page.getByRole('button', { name: 'View Balcony photo 1' }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 720);
});

test.describe('a new room', () => {
  test.beforeEach(async ({ page, signInAs }) => {
    const { id } = await findSeededBooking(await signInAs(ACCOUNTS.moveInTenant), 'active');
    await page.goto(`/bookings/${id}/move-in`);
    await page.getByRole('button', { name: 'Add a room' }).click();
    await page.getByRole('radio', { name: 'Balcony' }).click();
    await page.getByRole('textbox', { name: 'Notes' }).waitFor();
  });

  test('keeps unsaved notes and photos across a restart, and then saves them', async ({
    page,
    api,
  }) => {
    await goOffline(page, api);
    await page.getByRole('textbox', { name: 'Notes' }).fill('The railing is rusty.');
    await choosePhotos(page, 1);
    await page.getByRole('button', { name: 'Upload failed. Retry' }).waitFor();
    const recordUrl = page.url().replace(/\/rooms\/.*/, '');

    await page.goto('/blank');
    await goOnline(page, api);
    await page.goto(recordUrl);
    await expect(page.getByText('Open Balcony to finish saving it.')).toBeVisible();
    await page.getByRole('button', { name: /^Balcony/ }).click();
    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('The railing is rusty.');
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page.getByText('Not checked · 1 photo · Notes')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Send to owner' })).toBeEnabled();
  });

  test('uploads a failed photo on Retry', async ({ page }) => {
    await page.route('**/rooms/*/photos', (route) => route.abort(), { times: 1 });
    await choosePhotos(page, 1);

    await page.getByRole('button', { name: 'Upload failed. Retry' }).click();

    await expect(page.getByRole('button', { name: 'View Balcony photo 1' })).toBeVisible();
  });

  test('can have a photo removed', async ({ page }) => {
    await choosePhotos(page, 1);

    await page.getByRole('button', { name: 'Remove photo 1' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();

    await expect(page.getByText('0 of 8')).toBeVisible();
  });

  test('can be removed', async ({ page }) => {
    await page.getByRole('button', { name: 'Remove room' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Add a room' })).toBeVisible();
    await expect(page.getByText(/Balcony/)).toHaveCount(0);
  });
});
