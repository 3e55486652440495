import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findCity, findSunlitFlat, SUNLIT_FLAT_TITLE } from '../support/listings';
import { emptyLists, failRequests, goOffline, stallRequests } from '../support/network';
import { captureQueryStates } from '../support/screenStates';
import { captureScreen } from '../support/screenshots';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('home and collections', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/');
  await expect(page.getByText(SUNLIT_FLAT_TITLE)).toBeVisible();
  await captureScreen(page, 'browsing/home');

  await page.getByRole('button', { name: 'More homes in' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'browsing/home-nearby');

  await page.getByRole('button', { name: 'See all collections' }).click();
  await captureScreen(page, 'browsing/collections');

  await page.getByRole('button', { name: 'PGs with meals' }).click();
  await expect(page.getByRole('heading', { name: 'PGs with meals' })).toBeVisible();
  await captureScreen(page, 'browsing/collection');

  await page.getByRole('button', { name: 'PG for women' }).first().click();
  await expect(page.getByText('Listed by')).toBeVisible();
  await captureScreen(page, 'browsing/detail-pg');
});

test('home states', async ({ page, api }) => {
  await stallRequests(page, api, '/collections');
  await stallRequests(page, api, '/properties');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'browsing/home-loading');

  await failRequests(page, api, '/collections');
  await failRequests(page, api, '/properties');
  await page.reload();
  await expect(page.getByText('That did not load')).toBeVisible();
  await captureScreen(page, 'browsing/home-error');

  await page.getByRole('button', { name: 'change city' }).click();
  await captureScreen(page, 'browsing/city-picker');

  await page.getByRole('searchbox').fill('Jaipur');
  await captureScreen(page, 'browsing/city-picker-empty');
});

test('a city without homes', async ({ page, api }) => {
  await emptyLists(page, api, '/collections');
  await emptyLists(page, api, '/properties');
  await page.goto('/');
  await expect(page.getByText('No homes in Bengaluru yet')).toBeVisible();
  await captureScreen(page, 'browsing/home-empty');
});

test('city picker states', async ({ page, api }) => {
  await captureQueryStates(page, api, {
    name: 'browsing/city-picker',
    screenPath: '/cities',
    apiPathPrefix: '/cities',
  });
});

test('collections states', async ({ page, api }) => {
  const screenPath = `/cities/${(await findCity(api)).id}/collections`;
  const apiPathPrefix = '/collections';
  await captureQueryStates(page, api, { name: 'browsing/collections', screenPath, apiPathPrefix });

  await emptyLists(page, api, apiPathPrefix);
  await page.goto(screenPath);
  await expect(page.getByText('No collections yet')).toBeVisible();
  await captureScreen(page, 'browsing/collections-empty');
});

test('collection states', async ({ page, api }) => {
  const { items } = await api.get(`/collections?cityId=${(await findCity(api)).id}`);
  const path = `/collections/${items[0].id}`;
  await captureQueryStates(page, api, {
    name: 'browsing/collection',
    screenPath: path,
    apiPathPrefix: path,
  });

  await emptyLists(page, api, path);
  await page.goto(path);
  await expect(page.getByText('These homes are taken')).toBeVisible();
  await captureScreen(page, 'browsing/collection-empty');
});

test('first launch', async ({ page, context, api }) => {
  await context.setGeolocation({ latitude: 26.9124, longitude: 75.7873 });
  await page.goto('/');
  await expect(page.getByText('Not yet available here')).toBeVisible();
  await captureScreen(page, 'browsing/city-unsupported');

  await context.clearPermissions();
  await page.reload();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'browsing/city-denied');

  await stallRequests(page, api, '/cities');
  await page.reload();
  await expect(page.getByText('Finding your city')).toBeVisible();
  await captureScreen(page, 'browsing/city-detecting');
});

test('home details', async ({ page, api }) => {
  await page.goto(`/homes/${(await findSunlitFlat(api)).id}`);
  await expect(page.getByText('Listed by')).toBeVisible();
  await captureScreen(page, 'browsing/detail');

  await scrollToHeading(page, 'House rules');
  await captureScreen(page, 'browsing/detail-description');

  await scrollToHeading(page, 'Direct from the owner');
  await captureScreen(page, 'browsing/detail-location');

  await page.getByRole('button', { name: 'Open photo 1 of 6' }).click();
  await page.getByRole('button', { name: 'Show photo 2' }).click();
  await captureScreen(page, 'browsing/detail-photos');

  await page.getByRole('button', { name: 'Close photos' }).click();
  await goOffline(page, api);
  await expect(page.getByText('Reconnect to book')).toBeVisible();
  await captureScreen(page, 'browsing/detail-offline');
});

test('home details states', async ({ page, api }) => {
  await page.goto(`/homes/${UNKNOWN_ID}`);
  await expect(page.getByText('This home is not listed now')).toBeVisible();
  await captureScreen(page, 'browsing/detail-unlisted');

  await stallRequests(page, api, '/properties/');
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: SUNLIT_FLAT_TITLE }).click();
  await captureScreen(page, 'browsing/detail-loading');

  await failRequests(page, api, '/properties/');
  await page.reload();
  await page.getByText('That did not load').scrollIntoViewIfNeeded();
  await captureScreen(page, 'browsing/detail-error');
});

test('saved homes', async ({ page, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await page.goto('/saved');
  await expect(page.getByRole('button', { name: 'Compare' })).toBeVisible();
  await captureScreen(page, 'saved/list');

  await page.getByRole('button', { name: 'No longer available' }).click();
  await expect(page.getByText('Listed by')).toBeVisible();
  await captureScreen(page, 'browsing/detail-rented');

  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'Compare' }).click();
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'saved/selection');

  await page.getByRole('button', { name: 'Compare 3 homes' }).click();
  await expect(page.getByRole('heading', { name: 'Costs' })).toBeVisible();
  await captureScreen(page, 'saved/comparison');

  await scrollToHeading(page, 'Amenities');
  await captureScreen(page, 'saved/comparison-amenities');
});

test('saved homes states', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  await stallRequests(page, api, '/saved-homes');
  await page.goto('/saved');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'saved/loading');

  await failRequests(page, api, '/saved-homes');
  await page.reload();
  await expect(page.getByText('That did not load')).toBeVisible();
  await captureScreen(page, 'saved/error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No saved homes yet')).toBeVisible();
  await captureScreen(page, 'saved/empty');
});

test('comparison states', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.newTenant);
  const screenPath = `/compare/${(await findSunlitFlat(api)).id},${UNKNOWN_ID}`;
  await captureQueryStates(page, api, {
    name: 'saved/comparison',
    screenPath,
    apiPathPrefix: '/comparison',
  });

  await page.goto(screenPath);
  await expect(page.getByText('Not listed now')).toBeVisible();
  await captureScreen(page, 'saved/comparison-partial');

  await emptyLists(page, api, '/comparison');
  await page.goto(screenPath);
  await expect(page.getByText('These homes are not listed now')).toBeVisible();
  await captureScreen(page, 'saved/comparison-empty');
});
