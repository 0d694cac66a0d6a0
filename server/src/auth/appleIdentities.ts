/** The stored side of Apple sign-in: single-use nonces, and the account that each Apple ID belongs to. */
import { hash, randomBytes } from 'node:crypto';
import { later, MINUTE_MS } from '@runback/core/calendar';
import { sql } from 'kysely';
import { findOrCreateUser } from '../account/users';
import type { Db } from '../db/connect';
import type { AppleIdentity } from './appleIdClient';

export const REVOKE_APPLE_TOKEN_JOB = 'revokeAppleToken';
const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

export function hashNonce(nonce: string): string {
  return hash('sha256', nonce);
}

export async function issueNonce(db: Db, now: Date): Promise<string> {
  const nonce = randomBytes(32).toString('base64url');
  await db
    .insertInto('apple_nonces')
    .values({ nonce_hash: hashNonce(nonce), expires_at: later(now, NONCE_LIFETIME_MS) })
    .execute();
  return nonce;
}

/** Resolves with `false` when `nonce` is unknown, expired or already used. */
export async function consumeNonce(db: Db, nonce: string, now: Date): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('apple_nonces')
    .where('nonce_hash', '=', hashNonce(nonce))
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Returns the user ID. A new `subject` joins the account with its `verifiedEmail`, or gets a new one. */
export async function linkAppleIdentity(
  tx: Db,
  { subject, verifiedEmail }: AppleIdentity,
  refreshToken: string,
  now: Date,
): Promise<string> {
  // Concurrent first sign-ins have no row to lock, and would each create a user.
  await sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`.execute(tx);
  const existingIdentity = await tx
    .updateTable('apple_identities')
    .set({ refresh_token: refreshToken })
    .where('subject', '=', subject)
    .returning('user_id')
    .executeTakeFirst();
  if (existingIdentity) return existingIdentity.user_id;

  const userId = await findOrCreateUser(tx, verifiedEmail, now);
  await tx
    .insertInto('apple_identities')
    .values({ subject, user_id: userId, refresh_token: refreshToken })
    .execute();
  return userId;
}

/** Apple requires the revocation when an account is deleted. As a job, it is retried during an outage. */
export async function enqueueAppleRevocations(tx: Db, userId: string): Promise<void> {
  await sql`select graphile_worker.add_job(${REVOKE_APPLE_TOKEN_JOB}, json_build_object('refreshToken', refresh_token))
    from apple_identities where user_id = ${userId}`.execute(tx);
}
