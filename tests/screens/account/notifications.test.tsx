import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushService } from '../../../dev/push.fake';
import type { NotificationTargetType } from '../../../types/api';
import { pressButton } from '../../support/interactions';
import { buildAgreement } from '../../support/records/bookings';
import { buildNotification } from '../../support/records/notifications';
import { buildTicket } from '../../support/records/tickets';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';
import { buildPage } from '../../support/responses';

/** The request with which each target's screen loads the record `record-1`. */
const RECORD_PATHS: Record<NotificationTargetType, string> = {
  visit: '/visits/record-1',
  guide_tasks: '/visits',
  booking: '/bookings/record-1',
  agreement: '/agreements/record-1',
  payment: '/payments/record-1',
  payout: '/payouts/record-1',
  payout_account: '/payouts/summary',
  payout_queue: '/admin/payable-owners',
  property: '/owner/properties/record-1',
  listing_review: '/admin/properties/record-1',
  move_in_record: '/bookings/record-1/move-in-record',
  settlement: '/bookings/record-1/settlement',
  ticket: '/tickets/record-1',
};

function buildPushMessage(targetType: string) {
  return { notificationId: 'notification-1', targetType, targetId: 'record-1' };
}

async function launchFromPushMessage(targetType: string) {
  const push = createFakePushService();
  push.emitOpen(buildPushMessage(targetType));
  const user = buildUser({ roles: ['tenant', 'owner', 'guide', 'admin'] });
  await renderApp({ path: 'profile', user, adapters: { push } });
}

it.each(Object.entries(RECORD_PATHS))('opens a %s from a cold start', async (targetType, path) => {
  await launchFromPushMessage(targetType);

  await waitFor(() => expect(fakeApi.getRequests('get', path)).not.toEqual([]));
});

it('opens the list for a target type that the app does not know', async () => {
  await launchFromPushMessage('parking_pass');

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

describe('a press on a notification in the list', () => {
  beforeEach(async () => {
    fakeApi.setResponse('get', '/notifications', buildPage([buildNotification()]));
    fakeApi.setResponse('get', '/tickets/{id}', buildTicket());
    await renderApp({ path: 'notifications', user: buildUser() });
    await pressButton(/Support has replied/);
  });

  it('opens its record', async () => {
    expect(await screen.findByText('Refund not received')).toBeOnTheScreen();
  });

  it('marks it read', async () => {
    await screen.findByText('Refund not received');

    expect(fakeApi.getRequests('post', '/notifications/notification-1/read')).toHaveLength(1);
  });
});

it('refreshes the open screen when a message arrives', async () => {
  const push = createFakePushService();
  fakeApi.setResponse('get', '/notifications', buildPage([]));
  await renderApp({ path: 'notifications', user: buildUser(), adapters: { push } });
  await screen.findByText('You’re all caught up');
  fakeApi.setResponse('get', '/notifications', buildPage([buildNotification()]));

  act(() => push.emitMessage(buildPushMessage('ticket')));

  expect(await screen.findByText('Support has replied')).toBeOnTheScreen();
});

it('keeps a typed reply while a push message shows another ticket', async () => {
  const push = createFakePushService();
  fakeApi.setResponse('get', '/tickets/{id}', buildTicket());
  await renderApp({ path: 'tickets/ticket-1', user: buildUser(), adapters: { push } });
  await userEvent.paste(await screen.findByLabelText('Your reply'), 'Still waiting');

  await act(async () => push.emitOpen(buildPushMessage('ticket')));
  await pressButton('Go back');

  expect(await screen.findByDisplayValue('Still waiting')).toBeOnTheScreen();
});

it.each([
  ['visit', 'This visit is no longer yours. It may have gone to another guide.'],
  ['ticket', 'It has been removed, or your account no longer has access to it.'],
])('explains a %s that the user can no longer see', async (targetType, expectedMessage) => {
  await launchFromPushMessage(targetType);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps a typed signature with its agreement when a push message opens another one', async () => {
  const push = createFakePushService();
  fakeApi.setResponse('get', '/agreements/{id}', buildAgreement());
  await renderApp({ path: 'agreements/agreement-1', user: buildUser(), adapters: { push } });
  await userEvent.paste(await screen.findByLabelText('Type your full name'), 'Ananya Rao');

  await act(async () => push.emitOpen(buildPushMessage('agreement')));
  await pressButton('Go back');

  expect(await screen.findByDisplayValue('Ananya Rao')).toBeOnTheScreen();
});
