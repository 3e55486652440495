import type { Page } from '@playwright/test';
import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { enlargeResponses, LONG_NAME } from '../support/longContent';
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

async function capturePath(page: Page, path: string, text: string, name: string) {
  await page.goto(path);
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('long names and large amounts', async ({ page, api, signInAs }) => {
  await enlargeResponses(page, api, '/payouts');
  await signInAs(ACCOUNTS.owner);
  await capturePath(page, '/owner/rent', 'Paid out', 'payouts/rent-tab-long');
  await capturePath(page, '/payouts', 'Failed', 'payouts/overview-long');
  await capturePath(page, '/profile/payout-details', LONG_NAME, 'payouts/details-long');

  await signInAs(ACCOUNTS.admin);
  await enlargeResponses(page, api, '/admin');
  await capturePath(page, '/admin/payouts', LONG_NAME, 'payouts/queue-long');
  await capturePath(page, '/admin/settlements', 'Disputed', 'move-out/queue-long');

  const { id } = await findSeededBooking(await signInAs(ACCOUNTS.proposalTenant), 'ended');
  await enlargeResponses(page, api, `/bookings/${id}/settlement`);
  await capturePath(page, `/bookings/${id}/settlement`, LONG_NAME, 'move-out/proposed-long');
});
