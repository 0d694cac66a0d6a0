/** Session tokens: random, stored hashed, and renewed each time the app is opened. */
import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, later } from '@runback/core/calendar';
import { type Selectable, sql } from 'kysely';
import { createBatchedRead, toOpaqueArray } from '../db/batch';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import type { Sessions } from '../db/tables';
import { notAllowed, Refusal } from '../http/refusal';

const SESSION_MS = 180 * DAY_MS;

export interface Session {
  userId: string;
  tokenHash: Buffer;
}

export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: hash('sha256', token, 'buffer'),
      user_id: userId,
      expires_at: later(now, SESSION_MS),
    })
    .execute();
  return token;
}

const findSession = createBatchedRead(async (db, tokenHashes: readonly Buffer[]) => {
  const rows = await all<Selectable<Sessions>>(
    db,
    sql`select * from sessions where token_hash = any(${toOpaqueArray(tokenHashes, 'bytea')})`,
  );
  return tokenHashes.map((tokenHash) => rows.find((row) => row.token_hash.equals(tokenHash)));
});

export async function requireSession(db: Db, token: string | undefined, now: Date): Promise<Session> {
  const tokenHash = hash('sha256', token ?? '', 'buffer');
  const session = await findSession(db, tokenHash);
  if (!session || session.expires_at <= now) throw new Refusal(401, 'no_session', 'Sign in to continue.');
  return { userId: session.user_id, tokenHash };
}

export async function isEditor(db: Db, userId: string): Promise<boolean> {
  const user = await db.selectFrom('users').select('is_editor').where('id', '=', userId).executeTakeFirst();
  return user?.is_editor ?? false;
}

export async function requireEditor(db: Db, userId: string): Promise<void> {
  if (!(await isEditor(db, userId))) throw notAllowed('editors_only', 'Only catalogue editors can do that.');
}

export async function renewSession(db: Db, { tokenHash }: Session, now: Date): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ expires_at: later(now, SESSION_MS) })
    .where('token_hash', '=', tokenHash)
    .execute();
}

export async function revokeSession(db: Db, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}
