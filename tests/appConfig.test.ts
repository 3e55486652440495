import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

/** Runs the config plugins in memory, as a native build does on its files. */
function introspectNativeConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_IOS_CLIENT_ID: '123-ios.apps.googleusercontent.com',
      },
    }
  );
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectNativeConfig();

it("declares only the permissions that the app uses in Android's main manifest", () => {
  const elements: ManifestElement[] = android.manifest.manifest['uses-permission'];

  const permissions = elements
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('has an iOS usage string only for what the app and the development client use', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it("registers Google sign-in's iOS URL scheme", () => {
  expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: ['com.googleusercontent.apps.123-ios'],
  });
});
