import { screen } from '@testing-library/react-native';
import { SESSION_STORAGE_KEY } from '../../../services/sessionStore';
import { pressButton } from '../../support/interactions';
import { buildUser } from '../../support/records/users';
import { fakeApi, renderApp } from '../../support/renderApp';

it('asks a new user for a name and a phone number', async () => {
  const user = buildUser({ phone: null, isProfileComplete: false });
  fakeApi.setResponse('post', '/auth/google', { token: 'session-token', user });
  await renderApp({ path: 'sign-in' });

  await pressButton('Continue with Google');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('creates no session when the account chooser is closed', async () => {
  const { googleIdentity } = await renderApp({ path: 'sign-in' });
  jest.mocked(googleIdentity.requestIdToken).mockResolvedValue(null);

  await pressButton('Continue with Google');

  expect(fakeApi.getRequests('post', '/auth/google')).toEqual([]);
});

it('signs the user out when the server answers 401', async () => {
  fakeApi.setError('patch', '/me', 401, { code: 'unauthorized', message: 'Sign in again.' });
  const { secureStorage } = await renderApp({ path: 'profile/details', user: buildUser() });

  await pressButton('Save');

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  expect(await secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
});
