/** Verifies purchases with the Google Play Developer API. */
import { findPlanId } from '@runback/core/pro';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { baseUrl, createFileSetting, httpUrl } from '../settings';
import { type PurchaseVerifier, STORE_TIMEOUT_MS, type StoreSubscription } from './purchaseVerifier';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const MAX_TOKEN_LENGTH = 2000;

/** 400: malformed or for another package. 404: unknown. 410: expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription has auto-renewal off, and stays valid until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const serviceAccountKey = z.object({ client_email: z.string(), private_key: z.string(), token_uri: httpUrl });

export const googlePlaySettings = z.object({
  GOOGLE_PLAY_API_URL: baseUrl,
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: createFileSetting('service account key in JSON', (content) =>
    serviceAccountKey.parse(JSON.parse(content.toString())),
  ),
});

const accountIdentifiers = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscriptionPurchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiers,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIdentifiers }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      // Absent while the payment is pending.
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export function createGooglePlayVerifier({
  GOOGLE_PLAY_API_URL: apiUrl,
  GOOGLE_PLAY_PACKAGE_NAME: packageName,
  GOOGLE_PLAY_KEY_FILE: key,
}: z.output<typeof googlePlaySettings>): PurchaseVerifier {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const authClient = new JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: OAUTH_SCOPE,
    transporterOptions: {
      timeout: STORE_TIMEOUT_MS,
      // This client only requests access tokens, and by default it ignores the key's token_uri.
      fetchImplementation: (_url, options) => fetch(key.token_uri, options),
    },
  });

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    const headers = await authClient.getRequestHeaders();
    return fetch(purchasesUrl + path, { method, headers, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  }

  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
    const response = await sendRequest('POST', path);
    if (!response.ok) throw new Error(`Google Play responded with status ${response.status}`);
  }

  async function fetchSubscription(token: string): Promise<StoreSubscription | null> {
    if (token.length > MAX_TOKEN_LENGTH) return null;
    const response = await sendRequest('GET', `/subscriptionsv2/tokens/${encodeURIComponent(token)}`);
    if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play responded with status ${response.status}`);

    const purchase = subscriptionPurchase.parse(await response.json());
    const lineItem = purchase.lineItems.find(({ productId }) => findPlanId(productId));
    const planId = findPlanId(lineItem?.productId);
    if (!lineItem || !planId) return null;

    const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
    const isUnacknowledged = isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const identifiers =
      purchase.externalAccountIdentifiers ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      store: 'googlePlay',
      storeKey: token,
      planId,
      accountId: identifiers?.obfuscatedExternalAccountId,
      isEntitled,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      expiresAt: new Date(lineItem.expiryTime ?? 0),
      // The linked purchase stays in force until this one has been paid for.
      replacedKey: isEntitled ? purchase.linkedPurchaseToken : undefined,
      acknowledgePurchase: isUnacknowledged
        ? () => acknowledgePurchase(lineItem.productId, token)
        : undefined,
    };
  }

  return { verifyToken: fetchSubscription, fetchSubscription };
}
