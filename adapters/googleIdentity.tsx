import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { getBuildSetting } from '../config/buildSettings';
import { DeviceError } from '../services/errors';
import type { GoogleIdentity } from '../types/adapters';

/** The library has Google's logo only inside its native button, so a circle crops that button. */
function Logo(): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none h-8 w-8 items-center justify-center overflow-hidden rounded-full">
      <GoogleSigninButton size={GoogleSigninButton.Size.Icon} color="light" />
    </View>
  );
}

async function requestIdToken(): Promise<string | null> {
  GoogleSignin.configure({
    webClientId: getBuildSetting('GOOGLE_WEB_CLIENT_ID'),
    iosClientId: Platform.OS === 'ios' ? getBuildSetting('GOOGLE_IOS_CLIENT_ID') : undefined,
  });

  try {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // Otherwise Android reuses the previous account and shows no chooser.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;
    if (!response.data.idToken) throw new Error('idToken is null: check GOOGLE_WEB_CLIENT_ID');
    return response.data.idToken;
  } catch (error) {
    const code = isErrorWithCode(error) ? error.code : null;
    if (code === statusCodes.IN_PROGRESS) return null;
    throw new DeviceError(
      code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE
        ? 'Update Google Play services to sign in.'
        : 'Google sign-in did not work. Try again.',
      { cause: error }
    );
  }
}

export const googleIdentity: GoogleIdentity = { Logo, requestIdToken };
