/** Adds the build-time settings to app.json. */
import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL;
  if (!apiUrl) throw new Error("API_URL is not set. Set it to the server's PUBLIC_URL.");
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    extra: { apiUrl },
  };
}
