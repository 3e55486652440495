import { test as base, expect } from '@playwright/test';
import { createTestApi, type SignedInApiClient, type TestApi } from './apiClient';
import { startServerProcess, type ServerProcess } from './apiServer';

export const HSR_LAYOUT_POSITION = { latitude: 12.9116, longitude: 77.6389 };

/** The status bar and the home indicator of a phone with a notch. */
const SAFE_AREA_INSETS = { top: 47, bottom: 30 };

interface Fixtures {
  /** This test's own server and database, freshly seeded. */
  api: TestApi;
  /** Stores a session for `email`, which the next `page.goto` opens the app with. */
  signInAs: (email: string) => Promise<SignedInApiClient>;
}

interface WorkerFixtures {
  serverProcess: ServerProcess;
}

/** By default the app is a fresh install in Bengaluru with location granted. */
export const test = base.extend<Fixtures, WorkerFixtures>({
  baseURL: async ({}, provide) => provide(process.env.E2E_APP_URL),
  geolocation: HSR_LAYOUT_POSITION,
  permissions: ['geolocation'],

  serverProcess: [
    async ({}, provide) => {
      const serverProcess = startServerProcess();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],

  api: async ({ serverProcess }, provide) =>
    provide(createTestApi(await serverProcess.serveClone())),

  page: async ({ api, page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((url) => localStorage.setItem('chaabi.dev.apiUrl', url), api.url);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await provide(page);

    expect(uncaughtErrors).toEqual([]);
  },

  signInAs: async ({ api, page }, provide) => {
    // An empty page on the app's origin gives access to its storage without starting the app.
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));

    await provide(async (email) => {
      const client = await api.signIn(email);
      await page.goto('/blank');
      await page.evaluate(
        (session) => localStorage.setItem('chaabi.session', JSON.stringify(session)),
        client.session
      );
      return client;
    });
  },
});

export { expect };
