/** A local App Store Server API, with a certificate chain and an API key that are generated for the test. */
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PRODUCT_IDS } from '@runback/core/pro';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';
import type { StoreServer, TestSubscription } from './storeServer';

const BUNDLE_ID = 'app.runback';
const ISSUER_ID = 'test-issuer';

/** Apple's library requires these extensions on the chain. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

const STATUS_CODES = { active: 1, cancelled: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 };

function createCertificate(name: string, extensions: object[], issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

function createSigner() {
  const authority = { extname: 'basicConstraints', cA: true };
  const root = createCertificate('Root', [authority]);
  const intermediate = createCertificate(
    'Intermediate',
    [authority, { extname: INTERMEDIATE_OID, extn: '0500' }],
    root,
  );
  const leaf = createCertificate('Leaf', [{ extname: LEAF_OID, extn: '0500' }], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

function buildTransaction(originalTransactionId: string, subscription: TestSubscription) {
  const {
    appId = BUNDLE_ID,
    productId = PRODUCT_IDS.monthly,
    environment = 'Production',
    state,
  } = subscription;
  return {
    originalTransactionId,
    bundleId: appId,
    productId,
    environment,
    appAccountToken: subscription.accountId,
    // In a grace period the transaction has expired, and the renewal info has the end of access.
    expiresDate: state === 'gracePeriod' ? 1 : subscription.expiresAt.getTime(),
    revocationDate: state === 'refunded' ? 1 : undefined,
  };
}

export async function startAppStoreServer(keyDirectory: string): Promise<StoreServer> {
  const signer = createSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptionsById = new Map<string, TestSubscription>();
  const app = Fastify({ forceCloseConnections: true });

  app.get('/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    const bearerToken = headers.authorization.replace('Bearer ', '');
    await jwtVerify(bearerToken, apiKeys.publicKey, { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' });
    const subscription = subscriptionsById.get(params.id);
    if (!subscription) return reply.status(404).send({ errorCode: 4040010 });
    if (subscription.isUnreachable) return reply.status(500).send({ errorCode: 5000001 });

    const transaction = buildTransaction(params.id, subscription);
    const lastTransaction = {
      originalTransactionId: params.id,
      status: STATUS_CODES[subscription.state],
      signedTransactionInfo: await signer.signPayload(transaction),
      signedRenewalInfo: await signer.signPayload({
        environment: transaction.environment,
        autoRenewStatus: subscription.state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate:
          subscription.state === 'gracePeriod' ? subscription.expiresAt.getTime() : undefined,
      }),
    };
    return { data: [{ subscriptionGroupIdentifier: 'pro', lastTransactions: [lastTransaction] }] };
  });

  /** Returns the transaction as it was at the time of purchase. */
  function storeSubscription(subscription: TestSubscription) {
    const id = String(randomInt(2 ** 47));
    subscriptionsById.set(id, subscription);
    return buildTransaction(id, { ...subscription, state: 'active' });
  }

  const settings = {
    APP_STORE_API_URL: await app.listen({ host: '127.0.0.1', port: 0 }),
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: 'TESTKEY001',
    APP_STORE_KEY_FILE: join(keyDirectory, 'app-store.p8'),
    APP_STORE_ROOT_CERTIFICATE_FILE: join(keyDirectory, 'root.cer'),
  };
  await writeFile(settings.APP_STORE_KEY_FILE, apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(settings.APP_STORE_ROOT_CERTIFICATE_FILE, signer.rootCertificate);

  return {
    settings,
    issueToken: (subscription) => signer.signPayload(storeSubscription(subscription)),
    // The subscription exists, so only the signature distinguishes this token from a valid one.
    forgeToken: (subscription) => createSigner().signPayload(storeSubscription(subscription)),
    close: () => app.close(),
  };
}
