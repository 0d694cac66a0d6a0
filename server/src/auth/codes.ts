/** One-time sign-in codes: six random digits, stored hashed. A new code replaces the one before. */
import { hash, randomInt } from 'node:crypto';
import { later, MINUTE_MS } from '@runback/core/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;

function hashOf(email: string, code: string): Buffer {
  return hash('sha256', `${email} ${code}`, 'buffer');
}

export async function issueCode(db: Db, email: string, now: Date): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    code_hash: hashOf(email, code),
    tries: 0,
    expires_at: later(now, CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Spends a try, or all of them on the right code. One statement, so guesses sent at once gain nothing. */
export async function redeemCode(db: Db, email: string, code: string, now: Date): Promise<boolean> {
  const isRight = sql<boolean>`code_hash = ${hashOf(email, code)}`;
  const attempt = await db
    .updateTable('sign_in_codes')
    .set({ tries: sql`case when ${isRight} then ${MAX_TRIES} else tries + 1 end` })
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', now)
    .returning(isRight.as('isRight'))
    .executeTakeFirst();
  return attempt?.isRight ?? false;
}
