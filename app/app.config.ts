/** Adds the build-time settings to app.json. */
import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { API_URL, GOOGLE_SERVICES_FILE } = process.env;
  if (!API_URL) throw new Error("API_URL is not set. Set it to the server's PUBLIC_URL.");
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_FILE },
    extra: { apiUrl: API_URL },
  };
}
