import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { googleIdentity } from '../../adapters/googleIdentity';

jest.mock('../../config/buildSettings', () => ({ getBuildSetting: (name: string) => name }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  isErrorWithCode: (error: object) => 'code' in error,
  statusCodes: {
    IN_PROGRESS: 'IN_PROGRESS',
    PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
  },
}));

const signInMock = jest.mocked(GoogleSignin.signIn);

function resolveSignIn(idToken: string | null) {
  signInMock.mockResolvedValue({ type: 'success', data: { idToken } } as SignInResponse);
}

it('returns the ID token of the chosen account', async () => {
  resolveSignIn('id-token');

  expect(await googleIdentity.requestIdToken()).toBe('id-token');
});

it('makes the web client the audience of the ID token', async () => {
  resolveSignIn('id-token');

  await googleIdentity.requestIdToken();

  expect(GoogleSignin.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ webClientId: 'GOOGLE_WEB_CLIENT_ID' })
  );
});

it('returns null when the account chooser is closed', async () => {
  signInMock.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleIdentity.requestIdToken()).toBeNull();
});

it('returns null while another sign-in is in progress', async () => {
  signInMock.mockRejectedValue({ code: 'IN_PROGRESS' });

  expect(await googleIdentity.requestIdToken()).toBeNull();
});

it('rejects a sign-in that has no ID token', async () => {
  resolveSignIn(null);

  await expect(googleIdentity.requestIdToken()).rejects.toThrow('Google sign-in did not work.');
});

it.each([
  ['PLAY_SERVICES_NOT_AVAILABLE', 'Update Google Play services to sign in.'],
  ['DEVELOPER_ERROR', 'Google sign-in did not work. Try again.'],
])('reports %s as "%s"', async (code, message) => {
  signInMock.mockRejectedValue({ code });

  await expect(googleIdentity.requestIdToken()).rejects.toThrow(message);
});
