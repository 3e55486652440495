import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshots';

test.beforeEach(async ({ signInAs }) => {
  await signInAs(ACCOUNTS.admin);
});

test('verification', async ({ page }) => {
  await page.goto('/admin');
  await expect(page.getByText('Next to verify')).toBeVisible();
  await captureScreen(page, 'admin/console');

  await page.getByRole('button', { name: /^See all/ }).click();
  await captureScreen(page, 'admin/queue');

  await page.getByRole('button', { name: 'Bright 2 BHK near ITPL' }).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await captureScreen(page, 'admin/review');

  await page.getByRole('button', { name: 'check the map pin' }).click();
  await captureScreen(page, 'admin/review-pin');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'all other details' }).click();
  await captureScreen(page, 'admin/review-details');
});

test('resubmission', async ({ page }) => {
  await page.goto('/admin/verification');
  await page.getByRole('button', { name: 'Corner 2 BHK by the lake' }).click();
  await expect(page.getByText('2 changes since approval')).toBeVisible();
  await captureScreen(page, 'admin/review-changes');

  await page.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('Tell the owner what to fix.')).toBeVisible();
  await captureScreen(page, 'admin/review-reason-error');
});

test('listing edited during its review', async ({ page, api }) => {
  const owner = await api.signIn(ACCOUNTS.owner);
  const [{ id }] = (await owner.get('/owner/properties?status=pending')).items;
  const { version } = await owner.get(`/properties/${id}/editable`);
  await page.goto(`/admin/listings/${id}`);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await owner.patch(`/properties/${id}`, { version, rentPaise: 35_000_00 });

  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('The owner edited this listing')).toBeVisible();
  await captureScreen(page, 'admin/review-edited');
});

test('live listings', async ({ page }) => {
  await page.goto('/admin/listings');
  const firstListing = page.getByRole('button', { name: '/month' }).first();
  await expect(firstListing).toBeVisible();
  await captureScreen(page, 'admin/live-listings');

  await firstListing.click();
  await page.getByRole('radio', { name: 'Wrong pin' }).click();
  await captureScreen(page, 'admin/unpublish');
});

test('collections editor', async ({ page }) => {
  await page.goto('/admin/collections');
  const firstCollection = page.getByRole('button', { name: /\d+ homes/ }).first();
  await expect(firstCollection).toBeVisible();
  await captureScreen(page, 'admin/collections');

  await firstCollection.click();
  await captureScreen(page, 'admin/collection-editor');

  await page.getByRole('button', { name: 'Choose homes' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'admin/collection-picker');
});

test('cities, roles and the action log', async ({ page }) => {
  await page.goto('/admin');
  await page.getByRole('button', { name: /^Cities/ }).click();
  await captureScreen(page, 'admin/cities');

  await page.getByRole('button', { name: 'Bengaluru' }).click();
  await captureScreen(page, 'admin/city-editor');

  await page.goto('/admin/actions');
  await expect(page.getByText('Approved a listing')).toBeVisible();
  await captureScreen(page, 'admin/action-log');

  await page.goto('/admin/users');
  await page.getByRole('tab', { name: 'Guides' }).click();
  await captureScreen(page, 'admin/users');

  await page.getByRole('button', { name: 'Suresh Gowda' }).click();
  await captureScreen(page, 'admin/user-roles');
});

test('a new city', async ({ page, signInAs }) => {
  const admin = await signInAs(ACCOUNTS.admin);
  await admin.post('/admin/cities', {
    name: 'Mysuru',
    formerNames: [],
    state: 'Karnataka',
    lat: 12.2958,
    lng: 76.6394,
    radiusKm: 20,
    active: true,
  });
  await page.goto('/admin');
  await expect(page.getByRole('button', { name: 'Add slots' })).toBeVisible();
  await captureScreen(page, 'admin/console-setup');

  await page.getByRole('button', { name: 'Action log' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin/console-menu');
});

test('new city and collection forms', async ({ page, api }) => {
  await page.goto('/admin/city');
  await page.getByRole('button', { name: 'Save city' }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'admin/city-new-errors');

  await page.goto('/admin/collections');
  await page.getByRole('button', { name: 'New collection' }).click();
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureScreen(page, 'admin/collection-new');

  await goOffline(page, api);
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByText('Reconnect to change collections.')).toBeVisible();
  await captureScreen(page, 'admin/collections-offline');
});
