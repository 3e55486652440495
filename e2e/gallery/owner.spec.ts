import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { completeStepsUpToPhotos } from '../support/listingWizard';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('owner tabs', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.owner);
  await page.goto('/owner');
  await expect(page.getByRole('heading', { name: 'Namaste, Meera' })).toBeVisible();
  await captureScreen(page, 'owner/overview');

  await page.getByRole('button', { name: /Rented$/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'owner/overview-end');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await expect(page.getByText('Bright 2 BHK near ITPL')).toBeVisible();
  await captureScreen(page, 'owner/listings');

  await page.getByRole('tab', { name: 'Leases' }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'owner/leases');

  await page.getByRole('tab', { name: 'Rent', exact: true }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'owner/rent');

  await page.getByRole('tab', { name: 'Overdue' }).click();
  await captureScreen(page, 'owner/rent-overdue');

  await goOffline(page, api);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await page.getByRole('heading', { name: 'Namaste, Meera' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'owner/overview-offline');
});

test('property dashboard', async ({ page, signInAs }) => {
  const owner = await signInAs(ACCOUNTS.owner);
  const { agreementsToSign } = await owner.get('/owner/overview');
  const titlesByStatus = {
    rented: agreementsToSign[0].homeTitle,
    pending: 'Bright 2 BHK near ITPL',
    rejected: 'Studio off CMH Road',
    draft: '2 BHK in JP Nagar',
    archived: 'Terrace flat near the market',
  };
  await page.goto('/owner/listings');

  for (const [status, title] of Object.entries(titlesByStatus)) {
    await page.getByRole('radio', { name: status }).click();
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `owner/dashboard-${status}`);
    await page.getByRole('button', { name: 'Go back' }).click();
  }
});

test('property activity and archiving', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.owner);
  await page.goto('/owner/listings');
  await page.getByRole('button', { name: 'Sunlit 2 BHK with balcony' }).click();
  await page.getByRole('tab', { name: 'Visits' }).click();
  const archiveButton = page.getByRole('button', { name: 'Archive listing' });
  await archiveButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'owner/dashboard-visits');

  await archiveButton.click();
  await captureScreen(page, 'owner/archive-listing');
});

test('first-time owner', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/owner');
  await expect(page.getByText('Rent out your home')).toBeVisible();
  await captureScreen(page, 'owner/overview-empty');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await expect(page.getByText('No listings yet')).toBeVisible();
  await captureScreen(page, 'owner/listings-empty');

  await page.getByRole('tab', { name: 'Leases' }).click();
  await expect(page.getByText('No leases yet')).toBeVisible();
  await captureScreen(page, 'owner/leases-empty');

  await page.getByRole('tab', { name: 'Rent', exact: true }).click();
  await expect(page.getByText('Nothing received')).toBeVisible();
  await captureScreen(page, 'owner/rent-empty');
});

test('drafts on the phone', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/owner/listings');
  await page.getByRole('button', { name: 'List your home' }).click();
  await completeStepsUpToPhotos(page, 1);
  await goOffline(page, api);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await page.getByRole('button', { name: 'Close the form' }).click();
  await page.getByRole('button', { name: 'Add property' }).click();
  await page.getByLabel('Title').fill('Garden room in Indiranagar');
  await page.getByRole('button', { name: 'Close the form' }).click();
  await expect(page.getByText('On this phone')).toHaveCount(2);
  await captureScreen(page, 'owner/listings-offline-drafts');

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'owner/delete-draft');
});

test('unsaved edits', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.owner);
  await page.goto('/owner/listings');
  await page.getByRole('button', { name: 'Sunlit 2 BHK with balcony' }).click();
  await page.getByRole('button', { name: 'Edit listing' }).click();
  await page.getByLabel('Title').fill('Sunlit 2 BHK with two balconies');
  await page.getByRole('button', { name: 'Close the form' }).click();
  await page.getByRole('button', { name: 'Keep for later' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreen(page, 'owner/dashboard-unsaved');
});
