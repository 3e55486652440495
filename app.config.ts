import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** The plugin only registers the iOS URL scheme, which is the client id with its parts reversed. */
function getGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Adds the release app's settings, listed in .env.example, to app.json. */
export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { env } = process;

  return {
    ...config,
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_FILE },
    plugins: [
      ...(config.plugins ?? []),
      ...getGoogleSignInPlugins(env.GOOGLE_IOS_CLIENT_ID),
      [
        'expo-splash-screen',
        {
          image: './assets/brand/splash-icon.png',
          imageWidth: 140,
          backgroundColor: '#F5F8FB',
          dark: { backgroundColor: '#0F172A' },
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/brand/notification-icon.png',
          color: '#0869C2',
          defaultChannel: 'updates',
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: {
      API_URL: env.API_URL,
      GOOGLE_WEB_CLIENT_ID: env.GOOGLE_WEB_CLIENT_ID,
      GOOGLE_IOS_CLIENT_ID: env.GOOGLE_IOS_CLIENT_ID,
      hasMapsKey: {
        android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
        ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      },
    },
  };
}
