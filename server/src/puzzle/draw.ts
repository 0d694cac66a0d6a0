/** Draws albums from the most rated ones that have a cover. A draw reads a bounded number of rows. */
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all, type Sql } from '../db/query';
import type { PixelateCover } from './covers';

const DAILY_POOL_SIZE = 200;
const UNLIMITED_POOL_SIZE = 500;

/** A condition on a row of `albums`. It matches the partial index `albums_puzzle_eligible`. */
const IS_ELIGIBLE: Sql<boolean> = sql`status = 'released' and cover_url is not null`;

interface Candidate {
  albumId: string;
  coverUrl: string;
}

interface UnlimitedCandidate extends Candidate {
  /** True when the user's current cycle has already served the album, so the pool is exhausted. */
  isRepeat: boolean;
}

export interface UnlimitedDrawOptions {
  userId: string;
  day: string;
  cycle: number;
  previousAlbumId: string | null;
}

/**
 * Selects the eligible albums among the `poolSize` most rated, and pads them to `poolSize` with other
 * eligible albums. Filtering before the first limit would scan the whole catalogue when covers are rare.
 */
function selectPool(poolSize: number): Sql {
  const limit = sql`limit ${sql.lit(poolSize)}`;
  return sql`(
    with popular as (
      select id, cover_url
      from (select album_id from album_stats where popularity > 0 order by popularity desc, album_id desc ${limit}) stats,
        lateral (select id, cover_url from albums where id = album_id and ${IS_ELIGIBLE} limit 1) album
    )
    select *, true as is_popular from popular
    union all
    (select id, cover_url, false from albums where ${IS_ELIGIBLE} and id not in (select id from popular) order by id ${limit})
    order by is_popular desc, id ${limit}
  )`;
}

async function findPlayable<Row extends Candidate>(
  db: Db,
  pixelateCover: PixelateCover,
  candidatesQuery: Sql<Row>,
): Promise<Row | null> {
  for (const candidate of await all(db, candidatesQuery)) {
    if (await pixelateCover(db, candidate.coverUrl)) return candidate;
  }
  return null;
}

/** Prefers an album that has never been a daily puzzle, and then the least recently used one. */
export function drawDailyAlbum(db: Db, pixelateCover: PixelateCover): Promise<Candidate | null> {
  return findPlayable<Candidate>(
    db,
    pixelateCover,
    sql`select id as "albumId", cover_url as "coverUrl" from ${selectPool(DAILY_POOL_SIZE)} pool
      order by (select max(day) from puzzle_days where album_id = pool.id) nulls first, is_popular desc, random()`,
  );
}

/** Excludes the album of `day`. Returns `previousAlbumId` only when no other album is playable. */
export function drawUnlimitedAlbum(
  db: Db,
  pixelateCover: PixelateCover,
  { userId, day, cycle, previousAlbumId }: UnlimitedDrawOptions,
): Promise<UnlimitedCandidate | null> {
  return findPlayable<UnlimitedCandidate>(
    db,
    pixelateCover,
    sql`select id as "albumId", cover_url as "coverUrl",
        id in (select album_id from puzzle_rounds where user_id = ${userId} and cycle = ${cycle}) as "isRepeat"
      from ${selectPool(UNLIMITED_POOL_SIZE)} pool
      where id not in (select album_id from puzzle_days where day = ${day})
      order by "isRepeat", id = ${previousAlbumId}, is_popular desc, random()`,
  );
}
