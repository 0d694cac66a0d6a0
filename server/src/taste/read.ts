/** Computes a user's taste figures from their final ratings, in one statement. */
import type { Taste } from '@runback/core/api/taste';
import { CLASSIC_SCORE } from '@runback/core/score';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first, type Sql } from '../db/query';
import { albumJson, artistColumns, jsonList, jsonRow } from '../db/shapes';
import { visibleRatings, visibleStats } from '../duels/sealing';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';

const TOP_ALBUM_COUNT = sql.lit(10);
const TOP_ARTIST_COUNT = sql.lit(5);
const RESCORED_ALBUM_COUNT = sql.lit(5);
const HISTORY_POINT_COUNT = sql.lit(7);
const ALBUM_HISTORY_POINT_COUNT = sql.lit(24);

// The fragments below read `rated` and `saves`, the common table expressions of `readTaste`.
const GROUP_COLUMNS = sql`count(*) as "ratingCount", round(avg(score), 1) as "averageScore"`;

const SPREAD = sql`array(
  select count(score)::int from generate_series(0, 9) bucket
  left join (select score, least(9, floor(score))::int as bucket from rated) scores using (bucket)
  group by bucket order by bucket)`;

const TOP_ALBUMS = sql`select ${albumJson('top.album_id')} as album, score
  from (select * from rated order by score desc, album_id desc limit ${TOP_ALBUM_COUNT}) top`;

const DECADES = sql`select left(release_date, 3)::int * 10 as decade, ${GROUP_COLUMNS}
  from rated join albums on albums.id = album_id where release_date is not null
  group by decade order by "ratingCount" desc, decade desc`;

const HISTORY = sql`select round(avg(score), 1) as score, max(at) as at
  from (select score, at, ntile(${HISTORY_POINT_COUNT}) over (order by at, id) as bucket from saves) bucketed
  group by bucket order by bucket`;

const ALBUM_HISTORY = sql`select score, at from (
    select * from score_history where rating_id = rated.id order by id desc limit ${ALBUM_HISTORY_POINT_COUNT}
  ) latest order by id`;

const RESCORED_ALBUMS = sql`select ${albumJson('rated.album_id')} as album, score, ${jsonList(ALBUM_HISTORY)} as history
  from (
    select rating_id, max(id) as last_save_id from saves group by rating_id having count(*) > 1
    order by last_save_id desc limit ${RESCORED_ALBUM_COUNT}
  ) rescored join rated on rated.id = rating_id order by last_save_id desc`;

/** Selects by a mean that includes one extra rating at the user's average, so a single album weighs less. */
function selectTopArtists(viewer: Viewer): Sql {
  const artist = sql`select ${artistColumns('artists', viewer)} from artists where id = top.artist_id`;
  return sql`select ${jsonRow(artist)} as artist, "ratingCount", "averageScore" from (
      select artist_id, ${GROUP_COLUMNS} from rated join album_artists using (album_id) group by artist_id
      order by (sum(score) + (select avg(score) from rated)) / (count(*) + 1) desc, count(*) desc, artist_id
      limit ${TOP_ARTIST_COUNT}
    ) top order by "averageScore" desc, "ratingCount" desc, artist_id`;
}

/** Subtracts the user's own score from each album's total, which would otherwise pull the gap towards 0. */
function selectCommunityGap(viewer: Viewer): Sql {
  return sql`select round(avg(rated.score - (stats.total - rated.score) / (stats.count - 1)), 1)
    from rated join ${visibleStats(viewer)} stats using (album_id) where stats.count > 1`;
}

/** A block in either direction gives the figures of a user who has no ratings. */
export async function readTaste(db: Db, viewer: Viewer, userId: string): Promise<Taste> {
  const taste = await first<Taste>(
    db,
    sql`with rated as materialized (
        select id, album_id, score from ${visibleRatings(viewer)} ratings
        where user_id = ${userId} and not ${isBlockedEitherWay(viewer.id, sql`${userId}`)}
      ), saves as materialized (
        select score_history.* from rated join score_history on rating_id = rated.id
      ), totals as (
        select ${GROUP_COLUMNS}, count(*) filter (where score >= ${CLASSIC_SCORE}) as "classicCount" from rated
      )
      select totals.*, (${selectCommunityGap(viewer)}) as "communityGap", ${SPREAD} as spread,
        ${jsonList(TOP_ALBUMS)} as "topAlbums", ${jsonList(selectTopArtists(viewer))} as "topArtists",
        ${jsonList(DECADES)} as decades, ${jsonList(HISTORY)} as history,
        ${jsonList(RESCORED_ALBUMS)} as "rescoredAlbums"
      from users, totals where users.id = ${userId}`,
  );
  return orNotFound(taste, 'listener');
}
