import type { ExpoConfig } from 'expo/config';
import appJson from '../app.json';

const sharedConfig = appJson.expo as ExpoConfig;

const devConfig: ExpoConfig = {
  ...sharedConfig,
  name: 'Chaabi Dev',
  platforms: ['android', 'ios', 'web'],
  icon: '../assets/brand/icon.png',
  ios: { bundleIdentifier: 'app.chaabi.dev' },
  android: { package: 'app.chaabi.dev' },
  web: { bundler: 'metro', output: 'single' },
  extra: { apiPort: process.env.API_PORT ?? '4000' },
};

export default devConfig;
