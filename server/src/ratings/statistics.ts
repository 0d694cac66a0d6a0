/** The running totals behind community scores. Every change to a final rating goes through here. */
import type { Community, TrackScore } from '@runback/core/api/shapes';
import { scoreGap } from '@runback/core/score';
import { sql } from 'kysely';
import { range } from 'lodash-es';
import type { Db } from '../db/connect';
import { one } from '../db/query';

export interface Scores {
  score: number;
  tracks: readonly TrackScore[];
}

function isInBand(rating: Scores | null, band: number): number {
  return rating && Math.min(9, Math.floor(rating.score)) === band ? 1 : 0;
}

/**
 * Takes `before` out of the totals and puts `after` in. Everyone rating the album waits for its row, so
 * this comes last in a transaction. The tracks are written behind that row's lock, which orders them too.
 */
export function moveStatistics(
  tx: Db,
  albumId: string,
  before: Scores | null,
  after: Scores | null,
): Promise<Community> {
  const moves = [
    ...(before?.tracks ?? []).map((track) => ({ ...track, sign: -1 })),
    ...(after?.tracks ?? []).map((track) => ({ ...track, sign: 1 })),
  ].filter(({ value }) => value !== null);
  const spread = range(10).map((band) => isInBand(after, band) - isInBand(before, band));

  return one(
    tx,
    sql`with album as (
        update album_stats set total = total + ${scoreGap(after?.score ?? 0, before?.score ?? 0)},
          count = count + ${(after ? 1 : 0) - (before ? 1 : 0)},
          spread = array(select had + change from unnest(spread, ${spread}::int[]) band (had, change))
        where album_id = ${albumId} returning score, count
      ), tracks as (
        insert into track_stats (track_id, total, count)
        select track_id, sum(sign * value), sum(sign) from album, unnest(
          ${moves.map(({ trackId }) => trackId)}::uuid[],
          ${moves.map(({ value }) => value)}::numeric[],
          ${moves.map(({ sign }) => sign)}::int[]
        ) move (track_id, value, sign)
        group by track_id having sum(sign * value) <> 0 or sum(sign) <> 0
        on conflict (track_id) do update
          set total = track_stats.total + excluded.total, count = track_stats.count + excluded.count
      )
      select score, count from album`,
  );
}
