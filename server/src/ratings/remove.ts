import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first } from '../db/query';
import { discardDrafts } from '../drafts/edits';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { type StoredRating, storedRatingJson } from './savedTracks';
import { moveStatistics } from './statistics';

/** Deletes a rating and its draft. The quota, XP and duel entries stay as they are. Safe to repeat. */
export async function removeRating(tx: Db, viewer: Viewer, albumId: string): Promise<void> {
  await lockUsers(tx, viewer.id);
  const album = await first<{ rating: StoredRating | null }>(
    tx,
    sql`select ${storedRatingJson(viewer.id, albumId)} as rating from albums where id = ${albumId}`,
  );
  const { rating } = orNotFound(album, 'album');
  await discardDrafts(tx, viewer, [{ albumId, editedMs: viewer.now.getTime() }]);
  if (!rating) return;

  await sql`with deleted as (delete from ratings where id = ${rating.id})
    update users set rating_count = rating_count - 1 where id = ${viewer.id}`.execute(tx);
  await moveStatistics(tx, albumId, rating, null);
}
