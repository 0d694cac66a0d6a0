/** SQL for the shapes that many replies share. Each takes the alias of a row, or a column holding an id. */
import type { ListedAlbum } from '@runback/core/api/catalogue';
import type { AlbumCard, ArtistCard, Person } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import type { Viewer } from '../http/router';
import type { Sql } from './query';

/** A query's rows as a JSON array, in its order. */
export function jsonList<Row>(query: Sql): Sql<Row[]> {
  return sql`(select coalesce(json_agg(listed), '[]') from (${query}) listed)`;
}

/** A query's only row as a JSON object, or null. */
export function jsonRow<Row>(query: Sql): Sql<Row> {
  return sql`(select to_json(found) from (${query}) found)`;
}

export function personColumns(alias: string, now: Date): Sql {
  const user = sql.id(alias);
  return sql`${user}.id, ${user}.handle, ${user}.avatar_url as "avatarUrl", ${user}.is_pro as "isPro",
    (select min(case scope when 'world' then 'gold' else 'silver' end) from crowns where user_id = ${user}.id) as crown,
    case when ${user}.streak_lapses_at > ${now} then ${user}.streak_count else 0 end as streak`;
}

export function personJson(idColumn: string, now: Date): Sql<Person> {
  return jsonRow(
    sql`select ${personColumns('someone', now)} from users someone where someone.id = ${sql.ref(idColumn)}`,
  );
}

export function albumColumns(alias: string): Sql {
  const album = sql.id(alias);
  return sql`${album}.id, ${album}.title, ${album}.artist_credit as "artistCredit", ${album}.type,
    ${album}.status, ${album}.release_date as "releaseDate", ${album}.cover_url as "coverUrl"`;
}

export function albumJson(idColumn: string): Sql<AlbumCard> {
  return jsonRow(sql`select ${albumColumns('card')} from albums card where card.id = ${sql.ref(idColumn)}`);
}

export function listedAlbumColumns(alias: string, viewer: Viewer): Sql<ListedAlbum> {
  return sql`${albumColumns(alias)},
    (select score from ratings where user_id = ${viewer.id} and album_id = ${sql.id(alias)}.id) as "myScore"`;
}

/** An artist is pictured by the cover of their latest album. */
export function artistColumns(alias: string, viewer: Viewer): Sql<ArtistCard> {
  const artist = sql.id(alias);
  return sql`${artist}.id, ${artist}.name,
    (select latest.cover_url from album_artists credit join albums latest on latest.id = credit.album_id
      where credit.artist_id = ${artist}.id and latest.status = 'released' and latest.cover_url is not null
      order by latest.release_date desc nulls last limit 1) as "coverUrl",
    exists (select from artist_follows where user_id = ${viewer.id} and artist_id = ${artist}.id) as "isFollowed"`;
}
