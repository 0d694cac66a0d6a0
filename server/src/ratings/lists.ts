/** Reading ratings back: a listener's list, one of them beside mine, and mine against the community. */
import type {
  ComparedRating,
  getRatingBesideMine,
  listComparison,
  ListedRating,
  listRatings,
  RatingSort,
} from '@runback/core/api/ratings';
import type { ParsedInput, Reply } from '@runback/core/api/route';
import { id, type Page, score } from '@runback/core/api/shapes';
import { CLASSIC_SCORE } from '@runback/core/score';
import { sql } from 'kysely';
import { z } from 'zod';
import { releaseDateAndId } from '../catalogue/browse';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { albumJson, personJson } from '../db/shapes';
import { requireUnsealed, visibleRatings, visibleStats } from '../duels/sealing';
import { descending, type Paged, timeAndId, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';
import { parseQuery } from '../search/query';
import { trackPairsJson } from './trackPairs';

const scoreAndId = z.tuple([score, id]);

const SORTS: Record<RatingSort, { by: Sql; cursor: z.ZodType<unknown[]> }> = {
  date: { by: sql`saved_at`, cursor: timeAndId },
  score: { by: sql`score`, cursor: scoreAndId },
  year: { by: sql`coalesce(release_date, '')`, cursor: releaseDateAndId },
};

export async function readRatings(
  db: Db,
  viewer: Viewer,
  { params, query }: ParsedInput<typeof listRatings>,
): Promise<Page<ListedRating>> {
  const sort = SORTS[query.sort];
  const paging = descending([sort.by, sql`album_id`], sort.cursor, query.cursor);
  const filters = [
    sql`user_id = ${params.id}`,
    sql`not ${isBlockedEitherWay(viewer.id, sql`${params.id}`)}`,
    paging.isPast,
  ];
  if (query.only === 'classics') filters.push(sql`score >= ${CLASSIC_SCORE}`);
  if (query.q?.trim()) filters.push(parseQuery(query.q).matches(sql`title || ' ' || artist_credit`));

  const rows = await all<Paged<ListedRating>>(
    db,
    sql`select ${albumJson('page.album_id')} as album, score, saved_at as "savedAt", cursor,
        (select score from ${visibleStats(viewer)} stats where album_id = page.album_id) as "communityScore"
      from (
        select album_id, score, saved_at, ${paging.cursor}
        from ${visibleRatings(viewer)} ratings left join albums on albums.id = album_id
        where ${sql.join(filters, sql` and `)} ${paging.orderAndLimit}
      ) page`,
  );
  return toPage(rows);
}

export async function readRatingBesideMine(
  db: Db,
  viewer: Viewer,
  userId: string,
  albumId: string,
): Promise<Reply<typeof getRatingBesideMine>> {
  await requireUnsealed(db, viewer, albumId);
  const scoresOf = (rating: 'mine' | 'theirs'): Sql =>
    sql`(select jsonb_object_agg(track_id, value) from track_scores where rating_id = ${sql.id(rating)}.id)`;
  const theirScores = sql`case when albums.status <> 'vault' or mine.id is not null
    or (select is_pro from users where id = ${viewer.id}) then ${scoresOf('theirs')} end`;
  const row = await first<Reply<typeof getRatingBesideMine>>(
    db,
    sql`select ${personJson('theirs.user_id', viewer.now)} as person, ${albumJson('theirs.album_id')} as album,
        theirs.score, mine.score as "myScore", ${trackPairsJson(sql`albums.id`, scoresOf('mine'), theirScores)} as tracks
      from ratings theirs join albums on albums.id = theirs.album_id
      left join ratings mine on mine.user_id = ${viewer.id} and mine.album_id = theirs.album_id
      where theirs.user_id = ${userId} and theirs.album_id = ${albumId}
        and not ${isBlockedEitherWay(viewer.id, sql`theirs.user_id`)}`,
  );
  return orNotFound(row, 'rating');
}

export async function readComparison(
  db: Db,
  viewer: Viewer,
  { side, cursor }: ParsedInput<typeof listComparison>['query'],
): Promise<Page<ComparedRating>> {
  const paging = descending([sql`abs(mine.score - stats.score)`, sql`album_id`], scoreAndId, cursor);
  const sides = {
    all: sql`true`,
    higher: sql`mine.score > stats.score`,
    lower: sql`mine.score < stats.score`,
  };
  const rows = await all<Paged<ComparedRating>>(
    db,
    sql`select ${albumJson('page.album_id')} as album, score, "communityScore", cursor from (
        select album_id, mine.score, stats.score as "communityScore", ${paging.cursor}
        from ratings mine join ${visibleStats(viewer)} stats using (album_id)
        where user_id = ${viewer.id} and stats.count > 1 and ${sides[side]} and ${paging.isPast}
        ${paging.orderAndLimit}
      ) page`,
  );
  return toPage(rows);
}
