import { screen } from '@testing-library/react-native';
import { httpClient } from '../../services/httpClient';
import { pressButton } from '../support/interactions';
import { buildUser } from '../support/records/users';
import { fakeApi, goOffline, renderApp } from '../support/renderApp';
import { stallResponse } from '../support/responses';

/** Reads keep their timeout, because the toast of a timed-out read would replace the write's. */
function shortenNextPatchTimeout() {
  const interceptorId = httpClient.interceptors.request.use(
    (config) => {
      httpClient.interceptors.request.eject(interceptorId);
      return { ...config, timeout: 50 };
    },
    null,
    { runWhen: ({ method }) => method === 'patch' }
  );
}

beforeEach(() => renderApp({ path: 'profile/details', user: buildUser() }));

it.each([403, 409])("shows the server's message for a %i", async (status) => {
  fakeApi.setError('patch', '/me', status, { code: 'refused', message: 'Not allowed right now.' });

  await pressButton('Save');

  expect(await screen.findByText('Not allowed right now.')).toBeOnTheScreen();
});

it('shows the field errors of a 422', async () => {
  fakeApi.setError('patch', '/me', 422, {
    code: 'validation_failed',
    message: 'Check your input.',
    fieldErrors: { phone: 'Enter a 10-digit Indian mobile number.' },
  });

  await pressButton('Save');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
});

it('completes a write that timed out when the user presses Retry', async () => {
  shortenNextPatchTimeout();
  fakeApi.setResponse('patch', '/me', stallResponse);
  await pressButton('Save');
  await screen.findByText('This is taking too long.');
  fakeApi.setResponse('patch', '/me', buildUser());

  await pressButton('Retry');

  expect(await screen.findByText('Your details are saved.')).toBeOnTheScreen();
});

it('disables a write while offline and says why', async () => {
  goOffline();

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Reconnect to save your details.')).toBeOnTheScreen();
});
