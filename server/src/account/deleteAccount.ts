/** Account deletion. Tables that this module does not name rely on their foreign key to `users`. */
import { sql } from 'kysely';
import { enqueueAppleRevocations } from '../auth/appleIdentities';
import { deleteAvatarFile } from '../avatars/files';
import type { Db } from '../db/connect';
import { LOCK_KEYS } from '../db/locks';
import { callOffDuels } from '../duels/endings';
import type { Viewer } from '../http/router';

/** 52 random bits, which a JavaScript number holds exactly. Negative, so the identity sequence never reaches it. */
const RANDOM_RATING_ID = sql`-1 - ('x' || left(md5(gen_random_uuid()::text), 13))::bit(52)::bigint`;

/** Keeps the scores only. Sequential IDs, timestamps, history and notes would link the ratings to each other. */
async function anonymiseRatings(tx: Db, userId: string): Promise<void> {
  const ratingIds = sql`array(select id from ratings where user_id = ${userId})`;
  await sql`with history as (delete from score_history where rating_id = any(${ratingIds}))
    update track_scores set note = '' where rating_id = any(${ratingIds}) and note <> ''`.execute(tx);
  await sql`update ratings set id = ${RANDOM_RATING_ID}, user_id = null, saved_at = 'epoch'
    where user_id = ${userId}`.execute(tx);
}

/** An entry's track scores would identify the anonymised rating. A settled duel keeps its album score. */
async function clearDuelEntries(tx: Db, userId: string): Promise<void> {
  await sql`update duel_players set tracks = null, score = case when outcome is not null then score end
    where user_id = ${userId} and score is not null`.execute(tx);
}

/** Rows of closed weeks and seasons remain, and their foreign key sets `user_id` to null. */
async function removeFromOpenTables(tx: Db, userId: string): Promise<void> {
  await sql`with weeks as (delete from league_members where user_id = ${userId} and final_rank is null)
    delete from season_players where user_id = ${userId}
      and season not in (select season from season_results where user_id = ${userId})`.execute(tx);
}

/** Does nothing if a concurrent request has already deleted the account. */
export async function deleteAccount(tx: Db, viewer: Viewer, mediaDirectory: string): Promise<void> {
  // Waits for a running close, which would otherwise insert trophies for a user who no longer exists.
  await sql`select pg_advisory_xact_lock_shared(${LOCK_KEYS.settling})`.execute(tx);
  const user = await tx
    .selectFrom('users')
    .select(['email', 'avatar_url'])
    .where('id', '=', viewer.id)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;

  await callOffDuels(tx, viewer);
  await clearDuelEntries(tx, viewer.id);
  await anonymiseRatings(tx, viewer.id);
  await removeFromOpenTables(tx, viewer.id);
  await enqueueAppleRevocations(tx, viewer.id);
  await tx.deleteFrom('sign_in_codes').where('email', '=', user.email).execute();
  await tx.deleteFrom('users').where('id', '=', viewer.id).execute();
  // Inside the transaction, so that a failure rolls back instead of leaving the photo without an owner.
  await deleteAvatarFile(mediaDirectory, user.avatar_url);
}
