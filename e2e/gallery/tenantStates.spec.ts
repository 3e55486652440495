import { ACCOUNTS } from '../support/accounts';
import { test } from '../support/fixtures';
import { emptyLists, rewriteResponses } from '../support/network';
import { captureQueryStates } from '../support/screenStates';
import { capturePath } from '../support/screenshots';

/** No request for this id is answered, so it needs no record. */
const RECORD_ID = '00000000-0000-4000-8000-000000000000';

const QUERY_SCREENS = [
  ['bookings/new', `/homes/${RECORD_ID}/book`, `/properties/${RECORD_ID}`],
  ['bookings/detail', `/bookings/${RECORD_ID}`, '/bookings'],
  ['bookings/list', '/bookings', '/bookings'],
  ['agreements/agreement', `/agreements/${RECORD_ID}`, '/agreements'],
  ['payments/tab', '/payments', '/payments'],
  ['payments/list', '/payments/list/history', '/payments'],
  ['payments/receipt', `/payments/${RECORD_ID}`, '/payments'],
  ['payments/schedule', `/bookings/${RECORD_ID}/rent`, '/payments'],
  ['payments/admin-refunds', '/admin/refunds', '/admin/refunds'],
  ['visits/booking', `/homes/${RECORD_ID}/visit`, `/properties/${RECORD_ID}`],
  ['visits/list', '/visits', '/visits'],
  ['visits/detail', `/visits/${RECORD_ID}`, '/visits'],
  ['visits/owner-list', '/owner/visits', '/visits'],
  ['visits/admin-queue', '/admin/visits', '/admin/visits'],
  ['visits/admin-slots', `/admin/slots?cityId=${RECORD_ID}`, '/admin/cities'],
  ['support/list', '/support', '/tickets'],
  ['support/thread', `/tickets/${RECORD_ID}`, '/tickets'],
  ['support/queue', '/admin/tickets', '/admin/tickets'],
  ['notifications/list', '/notifications', '/notifications'],
  ['notifications/settings', '/profile/notifications', '/me/notification-settings'],
] as const;

for (const [name, screenPath, apiPathPrefix] of QUERY_SCREENS) {
  test(`${name} without data`, async ({ page, api, signInAs }) => {
    await signInAs(ACCOUNTS.admin);
    await captureQueryStates(page, api, { name, screenPath, apiPathPrefix });
  });
}

const LIST_SCREENS = [
  ['payments/history', '/payments/list/history', '/payments', 'No payments yet'],
  ['payments/upcoming', '/payments/list/upcoming', '/payments', 'Nothing due'],
  ['payments/schedule', `/bookings/${RECORD_ID}/rent`, '/payments', 'No rent yet'],
  ['visits/upcoming', '/visits', '/visits', 'No visits planned'],
  ['visits/owner-list', '/owner/visits', '/visits', 'No upcoming visits'],
  ['visits/admin-queue', '/admin/visits', '/admin/visits', 'Every visit has a guide'],
  ['visits/admin-slots', '/admin/slots', '/admin/cities', 'No cities yet'],
  ['support/list', '/support', '/tickets', 'How can we help?'],
  ['support/queue', '/admin/tickets', '/admin/tickets', 'Nobody is waiting'],
  ['notifications/list', '/notifications', '/notifications', 'You’re all caught up'],
] as const;

for (const [name, screenPath, apiPathPrefix, title] of LIST_SCREENS) {
  test(`${name} without items`, async ({ page, api, signInAs }) => {
    await signInAs(ACCOUNTS.admin);
    await emptyLists(page, api, apiPathPrefix);
    await capturePath(page, screenPath, title, `${name}-empty`);
  });
}

test('guide tasks without data', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.guide);
  await captureQueryStates(page, api, {
    name: 'visits/guide',
    screenPath: '/guide',
    apiPathPrefix: '/visits',
  });

  await emptyLists(page, api, '/visits');
  await capturePath(page, '/guide', 'No visits today', 'visits/guide-empty');
});

test('crash while rendering', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.activeTenant);
  await rewriteResponses(page, api, '/payments/summary', () => ({}));
  await capturePath(page, '/payments', 'Start again', 'account/crash');
});
