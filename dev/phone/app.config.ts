/** The Expo project for a development build on a phone: the app's configuration under another identifier. */
import type { ExpoConfig } from 'expo/config';
import appConfig from '../../app/app.json';

const IDENTIFIER = 'app.runback.dev';

// Asset paths in app.json are relative to app/.
const config = JSON.parse(
  JSON.stringify(appConfig.expo).replaceAll('"./assets/', '"../../app/assets/'),
) as ExpoConfig;

export default {
  ...config,
  name: 'Runback Dev',
  ios: { ...config.ios, bundleIdentifier: IDENTIFIER },
  android: { ...config.android, package: IDENTIFIER },
  extra: { apiUrl: process.env.API_URL },
} satisfies ExpoConfig;
