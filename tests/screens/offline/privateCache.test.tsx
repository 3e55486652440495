import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { CACHE_STORAGE_KEYS } from '../../../services/offlineCache/offlineCache';
import { pressButton, pressTab } from '../../support/interactions';
import { buildDeletionPreview, buildUser } from '../../support/records/users';
import { buildVisit, buildVisitPage } from '../../support/records/visits';
import { fakeApi, renderApp } from '../../support/renderApp';

function readPrivateEntry() {
  return AsyncStorage.getItem(CACHE_STORAGE_KEYS.private);
}

async function confirmAction(name: string, dialogTitle: string) {
  await pressButton(name);
  const dialog = await screen.findByLabelText(dialogTitle);
  await userEvent.press(within(dialog).getByRole('button', { name }));
}

describe('stored private data', () => {
  beforeEach(async () => {
    fakeApi.setResponse('get', '/visits', buildVisitPage(buildVisit()));
    await renderApp({ path: 'visits', user: buildUser() });
    await waitFor(async () => expect(await readPrivateEntry()).toContain('visit-1'));
  });

  it('is removed at sign-out', async () => {
    fakeApi.setResponse('post', '/auth/sign-out', undefined);
    await pressTab('Profile');

    await confirmAction('Sign out', 'Sign out of Chaabi?');

    await screen.findByText('Sign in to continue');
    expect(await readPrivateEntry()).toBeNull();
  });

  it('is removed at a 401', async () => {
    fakeApi.setError('get', '/me', 401, { code: 'unauthorized', message: 'Sign in again.' });

    await pressTab('Profile');

    await screen.findByText('Sign in to continue');
    expect(await readPrivateEntry()).toBeNull();
  });

  it('is removed at account deletion', async () => {
    fakeApi.setResponse('get', '/me/deletion', buildDeletionPreview());
    fakeApi.setResponse('delete', '/me', undefined);
    await pressTab('Profile');

    await confirmAction('Delete my account', 'Delete your account?');

    await screen.findByText('Your account has been deleted.');
    expect(await readPrivateEntry()).toBeNull();
  });
});
