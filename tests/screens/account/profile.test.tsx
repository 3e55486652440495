import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { createFakePushService } from '../../../dev/push.fake';
import type { PushPermission } from '../../../types/adapters';
import { pressButton } from '../../support/interactions';
import { buildNotificationSettings } from '../../support/records/notifications';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

const EXPECTED_REGISTRATIONS = [
  { body: { pushId: 'development-push-token', platform: 'android' } },
];

async function renderWithPermission(path: string, permission: PushPermission) {
  const push = createFakePushService();
  await push.setPermission(permission);
  fakeApi.setResponse('get', '/me/notification-settings', buildNotificationSettings());
  await renderApp({ path, user: buildUser(), adapters: { push } });
  return push;
}

function getRegistrations() {
  return fakeApi.getRequests('put', '/me/push-device');
}

describe('push permission', () => {
  it('registers the phone at launch when it is granted', async () => {
    await renderWithPermission('profile', 'granted');

    await waitFor(() => expect(getRegistrations()).toMatchObject(EXPECTED_REGISTRATIONS));
  });

  it('is not requested at launch', async () => {
    const push = await renderWithPermission('profile', 'undetermined');

    expect(await screen.findByText('Off')).toBeOnTheScreen();
    expect(await push.getPermission()).toBe('undetermined');
  });

  it('registers the phone once it is granted in the settings', async () => {
    await renderWithPermission('profile/notifications', 'undetermined');

    await pressButton('Turn on notifications');

    await waitFor(() => expect(getRegistrations()).toMatchObject(EXPECTED_REGISTRATIONS));
  });

  it("offers the phone's Settings when it is denied", async () => {
    await renderWithPermission('profile/notifications', 'denied');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

it('invalidates the device token when the session ends', async () => {
  fakeApi.setError('patch', '/me', 401, { code: 'unauthorized', message: 'Sign in again.' });
  const push = await renderWithPermission('profile/details', 'granted');
  const unregister = jest.spyOn(push, 'unregister');

  await pressButton('Save');

  await waitFor(() => expect(unregister).toHaveBeenCalledTimes(1));
});

it('turns a category on again when saving it fails', async () => {
  const error = { code: 'internal_error', message: 'Try again.' };
  fakeApi.setError('patch', '/me/notification-settings', 500, error);
  await renderWithPermission('profile/notifications', 'granted');

  await userEvent.press(await screen.findByRole('switch', { name: 'Rent reminders' }));

  expect(await screen.findByText('Try again.')).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'Rent reminders', checked: true })
  ).toBeOnTheScreen();
});

it('lets a guest read the privacy policy from sign-in', async () => {
  await renderApp({ path: 'sign-in' });

  await pressButton('Privacy policy');

  expect(await screen.findByRole('heading', { name: 'Who sees what' })).toBeOnTheScreen();
});
