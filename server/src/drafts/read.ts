import type { Draft } from '@runback/core/api/drafts';
import { sql } from 'kysely';
import type { Sql } from '../db/query';
import { albumJson, jsonList } from '../db/shapes';
import { savedTracksJson } from '../ratings/savedTracks';

export type StoredDraft = Draft & { revision: number };

const pendingEdits: Sql = sql`select writer, seq, edit from draft_edits
  where user_id = drafts.user_id and album_id = drafts.album_id and edit is not null`;

export const hasEdits: Sql<boolean> = sql`exists (${pendingEdits})`;

/** A query of one listener's drafts, open for more conditions. */
export function selectDrafts(userId: string): Sql<StoredDraft> {
  const ratingId = sql`(select id from ratings where user_id = drafts.user_id and album_id = drafts.album_id)`;
  return sql`select revision, updated_at as "updatedAt", ${albumJson('drafts.album_id')} as album,
      array(select id from tracks where album_id = drafts.album_id and not is_retired order by disc, position) as "trackIds",
      ${savedTracksJson(ratingId)} as saved, ${jsonList(pendingEdits)} as edits
    from drafts where user_id = ${userId}`;
}
