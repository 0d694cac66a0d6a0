/**
 * The one place that decides what a duel seals. From acceptance until they lock in, a player gets nobody
 * else's score for the album, nor any figure made from one. Read others' scores through these alone.
 */
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first, type Sql } from '../db/query';
import { wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';

/** `id` can be a column, to evaluate sealing for many users in one query. */
type SealingSubject = Pick<Viewer, 'now'> & { id: string | Sql };

/** The viewer's active duels that still wait for their entry. */
export function selectAwaitedEntries({ id, now }: SealingSubject): Sql {
  return sql`(select duel_id, album_id, rival_id, expires_at from duel_players join duels on duels.id = duel_id
    where user_id = ${id} and ended_at is null and score is null and state = 'active' and expires_at > ${now})`;
}

export function selectSealedAlbumIds(viewer: SealingSubject): Sql<string[]> {
  return sql`array(select album_id from ${selectAwaitedEntries(viewer)} awaited)`;
}

export function isSealed(viewer: SealingSubject, albumId: Sql): Sql<boolean> {
  return sql`(${albumId} = any(${selectSealedAlbumIds(viewer)}))`;
}

/** Stands in for the `album_stats` table. */
export function visibleStats(viewer: SealingSubject): Sql {
  return sql`(select * from album_stats where not ${isSealed(viewer, sql`album_id`)})`;
}

/** Stands in for the `ratings` table. */
export function visibleRatings(viewer: Viewer): Sql {
  return sql`(select * from ratings where user_id = ${viewer.id} or not ${isSealed(viewer, sql`album_id`)})`;
}

export async function requireUnsealed(db: Db, viewer: Viewer, albumId: string): Promise<void> {
  if (await first(db, sql`select where ${isSealed(viewer, sql`${albumId}::uuid`)}`)) {
    throw wrongState('sealed', 'Sealed until you lock in your duel on this album.');
  }
}
