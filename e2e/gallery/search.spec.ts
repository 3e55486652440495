import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import {
  chooseRentLimit,
  getResultCards,
  openResults,
  submitSearch,
  typeSearch,
} from '../support/search';

test('results and filters', async ({ page }) => {
  await openResults(page);
  await page.getByRole('button', { name: 'Filters, 0 applied' }).click();
  await page.getByRole('checkbox', { name: 'Flat' }).click();
  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await chooseRentLimit(page, 'Min', '₹15,000');
  await chooseRentLimit(page, 'Max', '₹25,000');
  await page.getByRole('checkbox', { name: 'Lift' }).click();
  await captureScreen(page, 'search/filters');

  await page.getByRole('button', { name: /^Show \d+ home/ }).click();
  await captureScreen(page, 'search/results');

  await submitSearch(page, 'ladies pg with food');
  await expect(getResultCards(page).first()).toContainText('For women');
  await captureScreen(page, 'search/results-pg');

  await page.getByRole('button', { name: 'Filters, 3 applied' }).click();
  await captureScreen(page, 'search/filters-pg');
});

test('typed search', async ({ page }) => {
  await openResults(page);
  await submitSearch(page, '4bhk house indiranagar under 15k');
  await expect(page.getByText('No homes match these filters')).toBeVisible();
  await captureScreen(page, 'search/results-empty');

  await typeSearch(page, '');
  await expect(page.getByText('Popular in Bengaluru')).toBeVisible();
  await captureScreen(page, 'search/typed-start');

  await page.getByRole('searchbox').fill('2bhk hsr under 30k');
  await expect(page.getByText('HSR Layout · 2 BHK · Up to ₹30,000')).toBeVisible();
  await captureScreen(page, 'search/typed-suggestions');
});

test('typed search states', async ({ page, api }) => {
  await openResults(page);
  await stallRequests(page, api, '/search/suggestions');
  await typeSearch(page, 'kora');
  await captureScreen(page, 'search/typed-loading');

  await failRequests(page, api, '/search/suggestions');
  await page.getByRole('searchbox').fill('koram');
  await expect(page.getByText('Suggestions did not load.')).toBeVisible();
  await captureScreen(page, 'search/typed-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('searchbox').fill('sea view');
  await expect(page.getByText('In titles and localities')).toBeVisible();
  await captureScreen(page, 'search/typed-empty');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to start a new search.')).toBeVisible();
  await captureScreen(page, 'search/typed-offline');
});

test('map', async ({ page }) => {
  await openResults(page);
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Zoom in on/ }).first()).toBeVisible();
  await captureScreen(page, 'search/map-city');

  await submitSearch(page, 'flat hsr sector 2');
  await page
    .getByRole('button', { name: /^\d+ homes? (at|from)/ })
    .first()
    .click();
  await captureScreen(page, 'search/map-locality');

  await submitSearch(page, '5bhk under 5k');
  await expect(page.getByText('No homes match these filters')).toBeVisible();
  await captureScreen(page, 'search/map-empty');
});

test('map without an answer', async ({ page, api }) => {
  await openResults(page);
  await stallRequests(page, api, '/search/clusters');
  await stallRequests(page, api, '/properties');
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await captureScreen(page, 'search/map-loading');

  // Each size of a capture is a new viewport query, and the app would spend a second retrying a 500.
  await failRequests(page, api, '/search/clusters', 429);
  await submitSearch(page, 'flat');
  await expect(page.getByText('We could not get the homes in this area.')).toBeVisible();
  await captureScreen(page, 'search/map-error');
});

test('results without an answer', async ({ page, api }) => {
  await stallRequests(page, api, '/properties');
  await page.goto('/search?type=flat');
  await expect(page.getByRole('button', { name: 'Remove Flat' })).toBeVisible();
  await captureScreen(page, 'search/results-loading');

  await failRequests(page, api, '/properties');
  await page.getByRole('button', { name: 'Remove Flat' }).click();
  await expect(page.getByTestId('results').getByText('That did not load')).toBeVisible();
  await captureScreen(page, 'search/results-error');
});

test('results offline', async ({ page, api }) => {
  await openResults(page);
  await goOffline(page, api);
  await captureScreen(page, 'search/results-offline');

  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.getByText('The map is not available right now.')).toBeVisible();
  await captureScreen(page, 'search/map-unavailable');
});
