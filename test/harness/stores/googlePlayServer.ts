/** A local Google Play Developer API and OAuth endpoint, with a service account generated for the test. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import formBody from '@fastify/formbody';
import { PRODUCT_IDS } from '@runback/core/pro';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import type { StoreServer, TestSubscription } from './storeServer';

const PACKAGE_NAME = 'app.runback';
const CLIENT_EMAIL = 'billing@runback.test';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

const STATE_NAMES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function buildPurchase({
  productId = PRODUCT_IDS.monthly,
  state,
  accountId,
  ...subscription
}: TestSubscription) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATE_NAMES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.linkedPurchaseToken,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId,
        expiryTime: subscription.expiresAt.toISOString(),
        // Google omits fields whose value is false.
        autoRenewingPlan: state === 'cancelled' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

export async function startGooglePlayServer(keyDirectory: string): Promise<StoreServer> {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptionsByToken = new Map<string, TestSubscription>();
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);

  async function requireAccessToken({ headers }, reply) {
    if (headers.authorization !== `Bearer ${accessToken}`)
      return reply.status(401).send({ error: { code: 401 } });
  }

  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, keys.publicKey, { issuer: CLIENT_EMAIL });
    if (!payload.scope.endsWith('/auth/androidpublisher'))
      return reply.status(400).send({ error: 'invalid_scope' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
  });

  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    { onRequest: requireAccessToken },
    ({ params }, reply) => {
      const subscription = subscriptionsByToken.get(params.token);
      if (!subscription || (subscription.appId ?? PACKAGE_NAME) !== params.packageName)
        return reply.status(400).send({ error: { code: 400, message: 'Invalid Value' } });
      if (subscription.isUnreachable) return reply.status(503).send({ error: { code: 503 } });
      return reply.send(buildPurchase(subscription));
    },
  );

  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`,
    { onRequest: requireAccessToken },
    ({ params }, reply) => {
      const [token, method] = params.action.split(':');
      subscriptionsByToken.get(token).isAcknowledged = method === 'acknowledge';
      return reply.status(204).send();
    },
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const keyFile = join(keyDirectory, 'google-play.json');
  const privateKey = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  await writeFile(
    keyFile,
    JSON.stringify({ client_email: CLIENT_EMAIL, private_key: privateKey, token_uri: `${url}/token` }),
  );

  return {
    settings: {
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_PLAY_KEY_FILE: keyFile,
    },
    async issueToken(subscription) {
      const token = randomUUID();
      subscriptionsByToken.set(token, subscription);
      return token;
    },
    forgeToken: async () => randomUUID(),
    close: () => app.close(),
  };
}
