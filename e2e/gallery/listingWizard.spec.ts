import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  addPhotos,
  completeStepsUpToPhotos,
  fillAddress,
  fillAmounts,
  fillBasics,
  openNextStep,
} from '../support/listingWizard';
import { findSunlitFlat } from '../support/listings';
import { goOffline, goOnline } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('the first two steps', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/listings/edit');
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureScreen(page, 'wizard/1-basics');

  await page.getByRole('radio', { name: 'PG' }).click();
  await openNextStep(page);
  await captureScreen(page, 'wizard/1-pg-errors');

  await page.getByRole('radio', { name: 'Flat' }).click();
  await fillBasics(page);
  await openNextStep(page);
  await captureScreen(page, 'wizard/2-address-empty');
  await fillAddress(page);
  await captureScreen(page, 'wizard/2-address');
  await page.getByRole('button', { name: 'Move pin' }).click();
  await captureScreen(page, 'wizard/2-pin-picker');
});

test('from photos to submission', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/listings/edit');
  await fillBasics(page);
  await openNextStep(page);
  await fillAddress(page);
  await openNextStep(page);
  await captureScreen(page, 'wizard/3-photos-empty');
  await addPhotos(page, 5);
  await expect(page.getByLabel(/upload/i)).toHaveCount(0, { timeout: 30_000 });
  await captureScreen(page, 'wizard/3-photos');

  await openNextStep(page);
  await fillAmounts(page);
  await captureScreen(page, 'wizard/4-rent');

  await openNextStep(page);
  await page.getByRole('checkbox', { name: 'Lift' }).click();
  await page.getByRole('checkbox', { name: 'Power backup' }).click();
  await captureScreen(page, 'wizard/5-amenities');
  await page.getByRole('button', { name: 'No smoking indoors' }).click();
  await page.getByRole('button', { name: 'Write your own' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'wizard/5-house-rules');

  await openNextStep(page);
  await page.getByRole('radio', { name: 'Right away' }).click();
  await captureScreen(page, 'wizard/6-review');
  await page.getByRole('button', { name: 'Preview as a tenant' }).click();
  await captureScreen(page, 'wizard/6-preview');
  await page.getByRole('button', { name: 'Close the preview' }).click();

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to submit.')).toBeVisible();
  await captureScreen(page, 'wizard/6-offline');
  await goOnline(page, api);
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await expect(page.getByText('Sent for verification')).toBeVisible();
  await captureScreen(page, 'wizard/7-submitted');
});

test('uploads', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.route('**/properties/*/photos', (route) => route.abort());
  await page.goto('/listings/edit');
  await completeStepsUpToPhotos(page, 3);
  await expect(page.getByRole('button', { name: 'Retry photo 3' })).toBeVisible();
  await captureScreen(page, 'wizard/3-upload-failed');

  await page.route('**/properties/*/photos', () => undefined);
  await page.getByRole('button', { name: 'Retry photo 1' }).click();
  await expect(page.getByLabel('Uploading photo 1')).toBeVisible();
  await captureScreen(page, 'wizard/3-uploading');

  await page.getByRole('button', { name: 'Photo 2', exact: true }).click();
  await captureScreen(page, 'wizard/3-photo-actions');
});

test('editing a verified listing', async ({ page, api, signInAs }) => {
  const { id, version } = await findSunlitFlat(api);
  const owner = await signInAs(ACCOUNTS.owner);
  await page.goto(`/listings/edit/${id}?step=4`);
  await page.getByLabel('Monthly rent').fill('22k');
  await captureScreen(page, 'wizard/edit-verified');

  await page.getByRole('button', { name: 'Close the form' }).click();
  await captureScreen(page, 'wizard/edit-leave');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'wizard/edit-warning');

  await owner.patch(`/properties/${id}`, { version, rentPaise: 21_000_00 });
  await page.getByRole('button', { name: 'Save and send' }).click();
  await expect(page.getByText('Choose what to keep')).toBeVisible();
  await captureScreen(page, 'wizard/edit-conflict');

  await owner.post(`/properties/${id}/archive`);
  await page.reload();
  await expect(page.getByText('This listing is archived')).toBeVisible();
  await captureScreen(page, 'wizard/edit-locked');
});
