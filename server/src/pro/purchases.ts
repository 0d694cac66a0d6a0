/** Stores verified subscriptions. This is the only module that writes `users.is_pro`. */
import type { Subscription } from '@runback/core/api/pro';
import { id as idSchema } from '@runback/core/api/shapes';
import { getNextCheckTime, type Store } from '@runback/core/pro';
import { type Selectable, sql } from 'kysely';
import { compact } from 'lodash-es';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first, transact } from '../db/query';
import type { Purchases } from '../db/tables';
import type { StoreSubscription } from './purchaseVerifier';

export type StoredPurchase = Selectable<Purchases>;

/** Uses an advisory lock, because a subscription has no row to lock at its first verification. */
async function lockPurchase(tx: Db, store: Store, storeKey: string): Promise<StoredPurchase | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${storeKey}, 0))`.execute(tx);
  return tx
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where('store_key', '=', storeKey)
    .executeTakeFirst();
}

/** The caller holds the locks of `userIds`. */
async function updateProFlags(tx: Db, userIds: string[]): Promise<void> {
  await sql`update users set is_pro = not is_pro where id = any(${userIds})
    and is_pro <> exists (select from purchases where user_id = users.id and is_active)`.execute(tx);
}

async function findFirstExistingUser(tx: Db, userIds: string[]): Promise<string | undefined> {
  const user = await first<{ id: string }>(
    tx,
    sql`select id from users where id = any(${userIds}) order by array_position(${userIds}, id) limit 1`,
  );
  return user?.id;
}

/** Resolves with whether the subscription is active. */
async function upsertPurchase(
  tx: Db,
  { store, storeKey, planId, isEntitled, willRenew, expiresAt }: StoreSubscription,
  { ownerId, isReplaced, now }: { ownerId: string; isReplaced: boolean; now: Date },
): Promise<boolean> {
  const columns = {
    user_id: ownerId,
    plan_id: planId,
    is_active: isEntitled && expiresAt > now && !isReplaced,
    is_replaced: isReplaced,
    will_renew: willRenew,
    expires_at: expiresAt,
    checked_at: now,
    next_check_at: isReplaced ? null : getNextCheckTime(expiresAt, now),
  };
  await tx
    .insertInto('purchases')
    .values({ store, store_key: storeKey, ...columns })
    .onConflict((conflict) => conflict.columns(['store', 'store_key']).doUpdateSet(columns))
    .execute();
  return columns.is_active;
}

/**
 * Records `subscription` for exactly one account: the one it was bought for, or else the one that already has
 * it, or else `claimantId`. Resolves with `null` when none of them exists. `now` is when the store was queried.
 */
export function recordSubscription(
  db: Db,
  subscription: StoreSubscription,
  now: Date,
  claimantId?: string,
): Promise<{ ownerId: string; isActive: boolean } | null> {
  const { store, storeKey, replacedKey } = subscription;
  return transact(db, async (tx) => {
    const stored = await lockPurchase(tx, store, storeKey);
    // A slow response from the store must not overwrite the result of a later request.
    if (stored && stored.checked_at > now) return { ownerId: stored.user_id, isActive: stored.is_active };

    const replaced = replacedKey ? await lockPurchase(tx, store, replacedKey) : undefined;
    const buyerId = idSchema.safeParse(subscription.accountId).data;
    const holderIds = compact([stored?.user_id, replaced?.user_id]);
    const candidateIds = compact([buyerId, ...holderIds, claimantId]);
    await lockUsers(tx, ...candidateIds);
    const ownerId = await findFirstExistingUser(tx, candidateIds);
    if (!ownerId) return null;

    if (replacedKey)
      await upsertPurchase(
        tx,
        { ...subscription, storeKey: replacedKey },
        { ownerId, isReplaced: true, now },
      );
    const isReplaced = stored?.is_replaced ?? false;
    const isActive = await upsertPurchase(tx, subscription, { ownerId, isReplaced, now });
    await updateProFlags(tx, [ownerId, ...holderIds]);
    return { ownerId, isActive };
  });
}

/** Does nothing if `purchase` has been verified again since it was read. */
export function deactivatePurchase(db: Db, purchase: StoredPurchase, now: Date): Promise<void> {
  return transact(db, async (tx) => {
    const stored = await lockPurchase(tx, purchase.store, purchase.store_key);
    if (!stored || stored.checked_at > purchase.checked_at) return;
    await lockUsers(tx, stored.user_id);
    await tx
      .updateTable('purchases')
      .set({ is_active: false, next_check_at: getNextCheckTime(stored.expires_at, now) })
      .where('id', '=', stored.id)
      .execute();
    await updateProFlags(tx, [stored.user_id]);
  });
}

export async function readActiveSubscription(db: Db, userId: string): Promise<Subscription | null> {
  const purchase = await db
    .selectFrom('purchases')
    .select(['store', 'plan_id as planId', 'expires_at as expiresAt', 'will_renew as willRenew'])
    .where('user_id', '=', userId)
    .where('is_active', '=', true)
    .orderBy('expires_at', 'desc')
    .executeTakeFirst();
  return purchase ? { ...purchase, expiresAt: purchase.expiresAt.toISOString() } : null;
}
