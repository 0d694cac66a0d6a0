import type { TrackPair } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import type { Sql } from '../db/query';

/**
 * Two sets of scores side by side, for the tracks that either has. Each set is a jsonb object from track
 * id to value, or null. In the result a missing key is a track that the set lacks, and null is N/A.
 */
export function trackPairsJson(albumId: Sql, mine: Sql, theirs: Sql): Sql<TrackPair[]> {
  const side = (name: 'mine' | 'theirs'): Sql =>
    sql`case when ${sql.id(name)} ? key then jsonb_build_object(${sql.lit(name)}, ${sql.id(name)} -> key) else '{}' end`;
  return sql`to_json(array(
    select jsonb_build_object('trackId', key, 'title', title) || ${side('mine')} || ${side('theirs')}
    from (select ${mine} as mine, ${theirs} as theirs offset 0) sides,
      (select id::text as key, * from tracks where album_id = ${albumId}) track
    where mine ? key or theirs ? key order by disc, position
  ))`;
}
