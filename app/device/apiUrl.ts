import Constants from 'expo-constants';
import { z } from 'zod';

/** Returns the API_URL that app.config.ts embedded at build time, without a trailing slash. */
export function readApiUrl(): string {
  return z.url().parse(Constants.expoConfig?.extra?.apiUrl).replace(/\/+$/, '');
}
