import type { SavedTrack } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import type { Sql } from '../db/query';
import { jsonList, jsonRow } from '../db/shapes';

export interface StoredRating {
  id: number;
  score: number;
  tracks: SavedTrack[];
}

/** A rating's track scores with their private notes. Only for its owner. */
export function savedTracksJson(ratingId: Sql): Sql<SavedTrack[]> {
  return jsonList(
    sql`select track_id as "trackId", value, note from track_scores where rating_id = ${ratingId}`,
  );
}

export function storedRatingJson(userId: string, albumId: string): Sql<StoredRating | null> {
  return jsonRow(sql`select id, score, ${savedTracksJson(sql`ratings.id`)} as tracks
    from ratings where user_id = ${userId} and album_id = ${albumId}`);
}
