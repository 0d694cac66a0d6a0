/**
 * Locks that last until the transaction ends. Take them in this order: users, duels, the awards lock,
 * the seating lock, album statistics.
 */
import { sql } from 'kysely';
import type { Db } from './connect';

export const LOCK_KEYS = {
  migration: 7101,
  settling: 7102,
  awards: 7103,
  seating: 7104,
  catalogue: 7105,
} as const;

export async function takeLock(tx: Db, name: keyof typeof LOCK_KEYS): Promise<void> {
  await sql`select pg_advisory_xact_lock(${LOCK_KEYS[name]})`.execute(tx);
}

/** Puts writes for these listeners in single file. Gives the number of them that exist. */
export async function lockUsers(tx: Db, ...ids: string[]): Promise<number> {
  const { rows } = await sql`select from users where id = any(${ids}) order by id for no key update`.execute(
    tx,
  );
  return rows.length;
}
