import { expect, type Page } from '@playwright/test';
import type { TestApi } from './apiClient';
import { failRequests, goOffline, stallRequests } from './network';
import { captureScreen } from './screenshots';

interface QueryScreen {
  /** The prefix of the captures' names. */
  name: string;
  screenPath: string;
  /** Matches the requests of the screen's main query. */
  apiPathPrefix: string;
}

/**
 * Captures `<name>-loading`, `<name>-error` and `<name>-offline-uncached`. The API is reachable
 * again from the next `page.goto`.
 */
export async function captureQueryStates(
  page: Page,
  api: TestApi,
  { name, screenPath, apiPathPrefix }: QueryScreen
) {
  await stallRequests(page, api, apiPathPrefix);
  await page.goto(screenPath);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, api, apiPathPrefix);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'That did not load' }).first()).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await goOffline(page, api);
  await expect(page.getByRole('heading', { name: 'No connection' }).first()).toBeVisible();
  await captureScreen(page, `${name}-offline-uncached`);

  await page.unrouteAll();
}
