import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { choosePhotos } from '../support/listingWizard';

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
