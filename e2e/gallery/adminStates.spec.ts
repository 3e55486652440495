import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { enlargeResponses, LONG_NAME, LONG_TITLE } from '../support/longContent';
import { emptyLists } from '../support/network';
import { captureQueryStates } from '../support/screenStates';
import { captureScreen } from '../support/screenshots';

/** No request for this id is answered, so it needs no record. */
const RECORD_ID = '00000000-0000-4000-8000-000000000000';
const COLLECTION_PATH = `/admin/cities/${RECORD_ID}/collection/${RECORD_ID}`;

const QUERY_SCREENS = [
  ['admin/console', '/admin', '/admin/summary'],
  ['admin/queue', '/admin/verification', '/admin/verification-queue'],
  ['admin/review', `/admin/listings/${RECORD_ID}`, '/admin/properties'],
  ['admin/live-listings', '/admin/listings', '/properties'],
  ['admin/collections', '/admin/collections', '/admin/collections'],
  ['admin/collection-editor', COLLECTION_PATH, '/admin/collections'],
  ['admin/cities', '/admin/cities', '/admin/cities'],
  ['admin/city-editor', `/admin/city/${RECORD_ID}`, '/admin/cities'],
  ['admin/users', '/admin/users', '/admin/users'],
  ['admin/action-log', '/admin/actions', '/admin/actions'],
] as const;

const EMPTY_SCREENS = [
  ['admin/live-listings', '/admin/listings', '/properties', 'No live listings found'],
  ['admin/collections', '/admin/collections', '/admin/collections', 'No collections yet'],
  ['admin/cities', '/admin/cities', '/admin/cities', 'Add your first city'],
  ['admin/users', '/admin/users', '/admin/users', 'No one found'],
  ['admin/action-log', '/admin/actions', '/admin/actions', 'No actions yet'],
] as const;

test.beforeEach(async ({ signInAs }) => {
  await signInAs(ACCOUNTS.admin);
});

for (const [name, screenPath, apiPathPrefix] of QUERY_SCREENS) {
  test(`${name} without data`, async ({ page, api }) => {
    await captureQueryStates(page, api, { name, screenPath, apiPathPrefix });
  });
}

for (const [name, screenPath, apiPathPrefix, title] of EMPTY_SCREENS) {
  test(`${name} with an empty list`, async ({ page, api }) => {
    await emptyLists(page, api, apiPathPrefix);
    await page.goto(screenPath);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}

test('a city with nothing to verify', async ({ page }) => {
  await page.goto('/admin/verification');
  await page.getByRole('radio', { name: 'Chennai' }).click();
  await expect(page.getByText('Nothing to verify')).toBeVisible();
  await captureScreen(page, 'admin/queue-empty');
});

test('the console refuses a tenant', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/admin');
  await expect(page.getByRole('heading', { name: 'For admins only' })).toBeVisible();
  await captureScreen(page, 'admin/console-refused');
});

test('verification with long names and large amounts', async ({ page, api }) => {
  await enlargeResponses(page, api, '/admin');
  await page.goto('/admin/verification');
  const firstListing = page.getByRole('button', { name: LONG_TITLE }).first();
  await expect(firstListing).toBeVisible();
  await captureScreen(page, 'admin/queue-long');

  await firstListing.click();
  await page.getByRole('button', { name: 'all other details' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin/review-long');
});

test('a user with a long name and email', async ({ page, api }) => {
  const user = await api.signIn('venkatanarasimha.lakshminarayanan@example.com');
  await user.patch('/me', { name: LONG_NAME, phone: '9845012399' });
  await page.goto('/admin/users');
  await page.getByRole('searchbox').fill('Venkata');
  await expect(page.getByRole('button', { name: /\+91/ })).toHaveCount(1);
  await captureScreen(page, 'admin/users-long');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen(page, 'admin/user-roles-long');
});
