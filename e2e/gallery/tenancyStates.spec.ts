import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import type { TestApi } from '../support/apiClient';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { captureQueryStates } from '../support/screenStates';
import { captureScreen } from '../support/screenshots';

/** No request for this id is answered, so it needs no record. */
const RECORD_ID = '00000000-0000-4000-8000-000000000000';
const BOOKING_PATH = `/bookings/${RECORD_ID}`;

const QUERY_SCREENS = [
  ['moveIn/record', `${BOOKING_PATH}/move-in`, BOOKING_PATH],
  ['moveIn/room', `${BOOKING_PATH}/move-in/rooms/${RECORD_ID}`, BOOKING_PATH],
  ['moveIn/meters', `${BOOKING_PATH}/move-in/meters`, BOOKING_PATH],
  ['moveIn/comments', `${BOOKING_PATH}/move-in/comments`, BOOKING_PATH],
  ['move-out/notice', `${BOOKING_PATH}/notice`, BOOKING_PATH],
  ['move-out/settlement', `${BOOKING_PATH}/settlement`, BOOKING_PATH],
  ['move-out/proposal', `${BOOKING_PATH}/settlement/proposal`, BOOKING_PATH],
  ['move-out/queue', '/admin/settlements', '/admin/settlements'],
  ['payouts/overview', '/payouts', '/payouts'],
  ['payouts/payout', `/payouts/${RECORD_ID}`, '/payouts'],
  ['payouts/details', '/profile/payout-details', '/payouts'],
  ['payouts/queue', '/admin/payouts', '/admin/payable-owners'],
  ['payouts/booking-search', '/admin/bookings', '/admin/bookings'],
] as const;

for (const [name, screenPath, apiPathPrefix] of QUERY_SCREENS) {
  test(`${name} without data`, async ({ page, api, signInAs }) => {
    await signInAs(ACCOUNTS.admin);
    await captureQueryStates(page, api, { name, screenPath, apiPathPrefix });
  });
}

const LONG_NAME = 'Venkatanarasimha Subramaniam Lakshminarayanan';
const LONG_TEXTS: Record<string, string> = {
  ownerName: LONG_NAME,
  tenantName: LONG_NAME,
  holderName: LONG_NAME,
  title: 'Fully furnished 4 BHK duplex with a private terrace near Manyata Tech Park',
};

function enlargeValue(key: string, value: unknown) {
  return key.endsWith('Paise') ? Number(value) * 99 : (LONG_TEXTS[key] ?? value);
}

async function enlargeResponses(page: Page, api: TestApi) {
  await page.route(
    new RegExp(`^${api.url}/.*(payouts|payable-owners|settlement)`),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: JSON.parse(await response.text(), enlargeValue) });
    }
  );
}

async function capturePath(page: Page, path: string, text: string, name: string) {
  await page.goto(path);
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('long names and large amounts', async ({ page, api, signInAs }) => {
  await enlargeResponses(page, api);
  await signInAs(ACCOUNTS.owner);
  await capturePath(page, '/owner/rent', 'Paid out', 'payouts/rent-tab-long');
  await capturePath(page, '/payouts', 'Failed', 'payouts/overview-long');
  await capturePath(page, '/profile/payout-details', LONG_NAME, 'payouts/details-long');

  await signInAs(ACCOUNTS.admin);
  await capturePath(page, '/admin/payouts', LONG_NAME, 'payouts/queue-long');
  await capturePath(page, '/admin/settlements', 'Disputed', 'move-out/queue-long');

  const { id } = await findSeededBooking(await signInAs(ACCOUNTS.proposalTenant), 'ended');
  await capturePath(page, `/bookings/${id}/settlement`, LONG_NAME, 'move-out/proposed-long');
});
