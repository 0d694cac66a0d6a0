/** Searches albums, artists and people in one trip. */
import type { search } from '@runback/core/api/catalogue';
import type { Reply } from '@runback/core/api/route';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { one, type Sql } from '../db/query';
import { artistColumns, jsonList, listedAlbumColumns, personColumns } from '../db/shapes';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';
import { parseQuery, type SearchQuery } from './query';
import { findCorrections } from './typos';

type Results = Reply<typeof search>;

/** '~' sorts after every character that a key of letters and digits can have. */
function startsWith(column: Sql, key: string): Sql {
  return sql`(${column} >= ${key} and ${column} < ${`${key}~`})`;
}

/** A bounded set to rank, so that a common word costs no more as the catalogue grows. */
function candidates(table: 'albums' | 'artists', name: Sql, query: SearchQuery): Sql {
  const from = sql.table(table);
  return sql`
    (select id from ${from} where ${startsWith(sql`search_key`, query.key)} order by search_key limit 60)
    union (select id from ${from} where search_key = any(${query.titleKeys}) and ${query.matches(name)} is true limit 60)
    union (select id from ${from} where ${query.matches(name)} limit 200)`;
}

function closestFirst(name: Sql, query: SearchQuery): Sql {
  return sql`lower(${name}) = lower(${query.typed}) desc, search_key = any(${query.wholeKeys}) desc,
    search_key = any(${query.titleKeys}) desc`;
}

function run(db: Db, viewer: Viewer, query: SearchQuery): Promise<Results> {
  const albums = sql`select ${listedAlbumColumns('best', viewer)} from (
      select albums.* from (${candidates('albums', sql`title || ' ' || artist_credit`, query)}) found
      join albums using (id) join album_stats on album_id = id
      order by ${closestFirst(sql`title`, query)}, count desc, length(search_key), id limit 30
    ) best`;
  const artists = sql`select ${artistColumns('best', viewer)} from (
      select id, name from (${candidates('artists', sql`name`, query)}) found join artists using (id)
      order by ${closestFirst(sql`name`, query)}, length(search_key), id limit 15
    ) best`;
  const handleKey = sql`replace(lower(handle), '_', '') collate "C"`;
  const handleMatches = /^_+$/.test(query.typed)
    ? sql`strpos(handle, ${query.typed}) > 0`
    : startsWith(handleKey, query.key);
  const people = sql`select ${personColumns('users', viewer.now)} from users
    where ${handleMatches} and not ${isBlockedEitherWay(viewer.id, sql`users.id`)}
    order by ${handleKey} limit 15`;
  return one(
    db,
    sql`select ${jsonList(albums)} as albums, ${jsonList(artists)} as artists, ${jsonList(people)} as people`,
  );
}

export async function find(db: Db, viewer: Viewer, typed: string): Promise<Results> {
  if (typed.trim() === '') return { albums: [], artists: [], people: [] };
  const query = parseQuery(typed);
  const results = await run(db, viewer, query);
  if (results.albums.length + results.artists.length > 0) return results;
  const corrections = await findCorrections(db, query.words);
  const hasCorrection = [...corrections.values()].some((words) => words.length > 0);
  return hasCorrection ? run(db, viewer, parseQuery(typed, corrections)) : results;
}
