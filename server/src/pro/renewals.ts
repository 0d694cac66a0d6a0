/** Polls the stores, which detects renewals, lapses and refunds without webhooks. */
import { HOUR_MS, later } from '@runback/core/calendar';
import { OUTAGE_GRACE_MS } from '@runback/core/pro';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { deactivatePurchase, recordSubscription, type StoredPurchase } from './purchases';
import type { PurchaseVerifiers, StoreSubscription } from './purchaseVerifier';

export const CHECK_PURCHASE_JOB = 'checkPurchase';

/** Jobs with a lower number run first, so pushes do not wait behind these. */
const JOB_PRIORITY = 10;
const RETRY_DELAY_MS = HOUR_MS;

/** A check that succeeds sets its own `next_check_at`. One that fails or is lost is due again after the delay. */
export async function enqueueDueChecks(db: Db, now: Date): Promise<void> {
  await sql`with due as (
      update purchases set next_check_at = ${later(now, RETRY_DELAY_MS)}
      where id = any(array(select id from purchases where next_check_at <= ${now} for no key update skip locked))
      returning id
    )
    select count(graphile_worker.add_job(${CHECK_PURCHASE_JOB}, json_build_object('purchaseId', id),
      job_key => 'purchase:' || id, priority => ${JOB_PRIORITY})) from due
  `.execute(db);
}

async function fetchSubscription(
  verifiers: PurchaseVerifiers,
  { store, store_key }: StoredPurchase,
): Promise<StoreSubscription | null> {
  const verifier = verifiers[store];
  if (!verifier) throw new Error(`No verifier is configured for store ${store}`);
  return verifier.fetchSubscription(store_key);
}

/** Rejects when the store cannot be reached. The purchase then stays active for `OUTAGE_GRACE_MS` past expiry. */
export async function checkPurchase(
  db: Db,
  verifiers: PurchaseVerifiers,
  purchaseId: number,
  now: Date,
): Promise<void> {
  const purchase = await db
    .selectFrom('purchases')
    .selectAll()
    .where('id', '=', purchaseId)
    .executeTakeFirst();
  if (!purchase) return;

  const subscription = await fetchSubscription(verifiers, purchase).catch(async (error: unknown) => {
    if (later(purchase.expires_at, OUTAGE_GRACE_MS) <= now) await deactivatePurchase(db, purchase, now);
    throw error;
  });
  if (!subscription) return deactivatePurchase(db, purchase, now);
  await recordSubscription(db, subscription, now);
  await subscription.acknowledgePurchase?.();
}
