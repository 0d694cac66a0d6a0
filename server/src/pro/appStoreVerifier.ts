/** Verifies purchases with the App Store Server API. */
import { X509Certificate } from 'node:crypto';
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
} from '@apple/app-store-server-library';
import { findPlanId } from '@runback/core/pro';
import { z } from 'zod';
import { appleKeyFile, baseUrl, createFileSetting } from '../settings';
import { type PurchaseVerifier, STORE_TIMEOUT_MS, type StoreSubscription } from './purchaseVerifier';

const ENTITLED_STATUSES: (number | undefined)[] = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

export const appStoreSettings = z.object({
  APP_STORE_API_URL: baseUrl,
  APP_STORE_SANDBOX_API_URL: baseUrl.optional(),
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number("must be the app's numeric Apple ID").int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: appleKeyFile,
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSetting(
    'certificate',
    (content) => new X509Certificate(content),
  ),
});
type AppStoreSettings = z.output<typeof appStoreSettings>;

/** The library's client has fixed addresses and no timeout, so this one overrides its transport. */
class ConfigurableApiClient extends AppStoreServerAPIClient {
  constructor(
    settings: AppStoreSettings,
    environment: Environment,
    private readonly apiUrl: string,
  ) {
    super(
      settings.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString(),
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APP_STORE_BUNDLE_ID,
      environment,
    );
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): Promise<never> {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    // The base class declares node-fetch's Response, and reads only `ok`, `status` and `json`.
    return fetch(`${this.apiUrl}${path}?${query}`, { method, body, headers, signal }) as Promise<never>;
  }
}

function createEnvironmentVerifier(
  settings: AppStoreSettings,
  environment: Environment.PRODUCTION | Environment.SANDBOX,
  apiUrl: string,
): PurchaseVerifier {
  const apiClient = new ConfigurableApiClient(settings, environment, apiUrl);
  // OCSP checks are off: a submitted token only selects the subscription, whose state comes from the API.
  const signatureVerifier = new SignedDataVerifier(
    [settings.APP_STORE_ROOT_CERTIFICATE_FILE.raw],
    false,
    environment,
    settings.APP_STORE_BUNDLE_ID,
    settings.APP_STORE_APP_ID,
  );
  const keyPrefix = `${environment}:`;

  async function fetchSubscription(storeKey: string): Promise<StoreSubscription | null> {
    if (!storeKey.startsWith(keyPrefix)) return null;
    const originalId = storeKey.slice(keyPrefix.length);
    const { data: groups = [] } = await apiClient
      .getAllSubscriptionStatuses(originalId)
      .catch((error: unknown) => {
        if (!(error instanceof APIException)) throw error;
        throw new Error(
          `The App Store responded with status ${error.httpStatusCode}, code ${error.apiError}`,
        );
      });
    const latest = groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === originalId);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;

    const transaction = await signatureVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await signatureVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const planId = findPlanId(transaction.productId);
    if (!planId || !transaction.expiresDate) return null;
    return {
      store: 'appStore',
      storeKey,
      planId,
      accountId: transaction.appAccountToken,
      isEntitled: ENTITLED_STATUSES.includes(latest.status) && transaction.revocationDate === undefined,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      expiresAt: new Date(Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0)),
    };
  }

  async function verifyToken(token: string): Promise<StoreSubscription | null> {
    const transaction = await signatureVerifier.verifyAndDecodeTransaction(token).catch((error: unknown) => {
      if (error instanceof VerificationException) return null;
      throw error;
    });
    if (!transaction?.originalTransactionId || !findPlanId(transaction.productId)) return null;
    // A transaction that was signed before a refund still verifies, so its own fields are not trusted.
    return fetchSubscription(keyPrefix + transaction.originalTransactionId);
  }

  return { verifyToken, fetchSubscription };
}

export function createAppStoreVerifier(settings: AppStoreSettings): PurchaseVerifier {
  const production = createEnvironmentVerifier(settings, Environment.PRODUCTION, settings.APP_STORE_API_URL);
  if (!settings.APP_STORE_SANDBOX_API_URL) return production;

  const sandbox = createEnvironmentVerifier(
    settings,
    Environment.SANDBOX,
    settings.APP_STORE_SANDBOX_API_URL,
  );
  return {
    verifyToken: async (token) => (await production.verifyToken(token)) ?? sandbox.verifyToken(token),
    fetchSubscription: async (storeKey) =>
      (await production.fetchSubscription(storeKey)) ?? sandbox.fetchSubscription(storeKey),
  };
}
