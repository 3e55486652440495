import type { Page } from '@playwright/test';
import type { TestApi } from './apiClient';

function matchApiPath(api: TestApi, pathPrefix: string) {
  return (url: URL) => url.origin === api.url && url.pathname.startsWith(pathPrefix);
}

/** Later page loads start without stored queries, which would replace a loading or error state. */
async function discardOfflineCache(page: Page) {
  await page.addInitScript(() => {
    localStorage.removeItem('chaabi.cache.public');
    localStorage.removeItem('chaabi.cache.private');
  });
}

/** Waits until the app has stored a query that contains `text`, so that a restart can restore it. */
export async function waitUntilCached(page: Page, scope: 'public' | 'private', text: string) {
  await page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [`chaabi.cache.${scope}`, text] as const
  );
}

/** Leaves matching API requests unanswered, which shows a screen's loading state. */
export async function stallRequests(page: Page, api: TestApi, pathPrefix: string) {
  await discardOfflineCache(page);
  await page.route(matchApiPath(api, pathPrefix), () => undefined);
}

/** Answers matching API requests with `status`, which shows a screen's error state. */
export async function failRequests(page: Page, api: TestApi, pathPrefix: string, status = 500) {
  await discardOfflineCache(page);
  await page.route(matchApiPath(api, pathPrefix), (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
    })
  );
}

/** Replaces the JSON body of matching API responses, for a state that the seed does not have. */
export async function rewriteResponses<Body>(
  page: Page,
  api: TestApi,
  pathPrefix: string,
  rewriteBody: (body: Body) => Body
) {
  await discardOfflineCache(page);
  await page.route(matchApiPath(api, pathPrefix), async (route) => {
    const response = await route.fetch();
    const json = response.status() === 204 ? undefined : rewriteBody(await response.json());
    await route.fulfill({ response, json });
  });
}

/** Removes the items of matching lists, which shows a screen's empty state. */
export function emptyLists(page: Page, api: TestApi, pathPrefix: string) {
  return rewriteResponses<object>(page, api, pathPrefix, (body) => ({
    ...body,
    items: [],
    totalCount: 0,
    nextCursor: null,
  }));
}

async function announceConnectionChange(page: Page) {
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Makes the API unreachable. The app itself still loads, as an installed app does. */
export async function goOffline(page: Page, api: TestApi) {
  await page.route(`${api.url}/**`, (route) => route.abort('internetdisconnected'));
  await announceConnectionChange(page);
}

export async function goOnline(page: Page, api: TestApi) {
  await page.unroute(`${api.url}/**`);
  await announceConnectionChange(page);
}

/** Starts the app again at `path` while the API is unreachable, and waits for the banner. */
export async function restartOffline(page: Page, api: TestApi, path = '/') {
  await goOffline(page, api);
  await page.goto(path);
  await page.getByText('You’re offline').waitFor();
}
