import Constants from 'expo-constants';
import { Platform } from 'react-native';

type BuildSettingName = 'API_URL' | 'GOOGLE_WEB_CLIENT_ID' | 'GOOGLE_IOS_CLIENT_ID';

/** Returns a value that app.config.ts copied from the environment of the build. */
export function getBuildSetting(name: BuildSettingName): string {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`${name} was not set when the app was built. See .env.example.`);
  }
  return value;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}

/** Google Maps crashes on Android when it mounts without a key. */
export function hasMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
}
