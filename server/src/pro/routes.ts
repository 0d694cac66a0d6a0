/** Purchases, their periodic checks, and the vault. */
import { getSubscription, listVaultAlbums, submitPurchase } from '@runback/core/api/pro';
import { z } from 'zod';
import type { Feature } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { badInput, Refusal, wrongState } from '../http/refusal';
import { readActiveSubscription, recordSubscription } from './purchases';
import { CHECK_PURCHASE_JOB, checkPurchase, enqueueDueChecks } from './renewals';
import { readVaultPage } from './vault';

const checkPayload = z.object({ purchaseId: z.int() });

export const proFeature: Feature = ({ app, db, pool, services, handle, job, whenDue }) => {
  const { purchaseVerifiers: verifiers = {}, clock } = services;
  const limitSubmissions = hourlyLimit(pool, 'purchase checks', 60);
  if (!verifiers.appStore)
    app.log.info('App Store billing is off, because the APP_STORE_* settings are not set');
  if (!verifiers.googlePlay)
    app.log.info('Google Play billing is off, because the GOOGLE_PLAY_* settings are not set');

  function logFailure(error: unknown): void {
    app.log.error(`A purchase check failed: ${String(error)}`);
  }

  handle(submitPurchase, async ({ viewer, body: { store, token }, now }) => {
    const verifier = verifiers[store];
    if (!verifier) throw wrongState('store_off', "Pro isn't on sale in this store.");
    await limitSubmissions(viewer.id);

    const subscription = await verifier.verifyToken(token).catch((error: unknown) => {
      logFailure(error);
      throw new Refusal(503, 'store_unreachable', "We couldn't reach the store. Try again in a moment.");
    });
    if (!subscription) throw badInput("The store didn't confirm that purchase.", 'invalid_purchase');

    const recorded = await recordSubscription(db, subscription, now, viewer.id);
    // After a failure, the app and the next daily check both acknowledge again.
    if (recorded) await subscription.acknowledgePurchase?.().catch(logFailure);
    if (recorded?.ownerId !== viewer.id) {
      throw wrongState(
        'purchase_in_use',
        'This subscription belongs to another Runback account. Sign in to that account to use it.',
      );
    }
    return { isActive: recorded.isActive };
  });

  handle(getSubscription, async ({ viewer }) => ({
    subscription: await readActiveSubscription(db, viewer.id),
  }));

  handle(listVaultAlbums, ({ viewer, query }) => readVaultPage(db, viewer, query.cursor));

  whenDue((now) => enqueueDueChecks(db, now));
  job(CHECK_PURCHASE_JOB, (payload) =>
    checkPurchase(db, verifiers, checkPayload.parse(payload).purchaseId, clock.now()).catch(logFailure),
  );
};
