/** Builds the Apple and Google clients whose settings are present. */
import { appleIdSettings, createAppleIdClient } from '../auth/appleIdClient';
import type { Services } from '../services';
import { readOptionalSettings } from '../settings';
import { appStoreSettings, createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier, googlePlaySettings } from './googlePlayVerifier';

export function createStoreServices(
  environment: NodeJS.ProcessEnv,
): Pick<Services, 'appleId' | 'purchaseVerifiers'> {
  const appleId = readOptionalSettings(appleIdSettings, environment);
  const appStore = readOptionalSettings(appStoreSettings, environment);
  const googlePlay = readOptionalSettings(googlePlaySettings, environment);
  return {
    appleId: appleId && createAppleIdClient(appleId),
    purchaseVerifiers: {
      appStore: appStore && createAppStoreVerifier(appStore),
      googlePlay: googlePlay && createGooglePlayVerifier(googlePlay),
    },
  };
}
