/** The Expo project that runs the app in a browser. */
import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Runback',
  slug: 'runback-browser',
  scheme: 'runback',
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../../app/assets/icon.png' },
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
} satisfies ExpoConfig;
