/** Artists, their discographies, and what is popular. */
import type { getArtist, ListedAlbum } from '@runback/core/api/catalogue';
import type { Reply } from '@runback/core/api/route';
import { type ArtistCard, id, text } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { artistColumns, jsonList, listedAlbumColumns } from '../db/shapes';
import { descending, type Paged, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';

export const releaseDateAndId = z.tuple([text(10), id]);

function mostRated(limit: number): Sql {
  return sql`(select albums.*, count from album_stats join albums on id = album_id
    where status = 'released' order by popularity desc, album_id desc limit ${sql.lit(limit)})`;
}

export function popularAlbums(db: Db, viewer: Viewer): Promise<ListedAlbum[]> {
  return all(
    db,
    sql`select ${listedAlbumColumns('top', viewer)} from ${mostRated(12)} top order by count desc, id`,
  );
}

export function popularArtists(db: Db, viewer: Viewer): Promise<ArtistCard[]> {
  return all(
    db,
    sql`select ${artistColumns('best', viewer)} from (
        select artists.id, name from ${mostRated(100)} top
        join album_artists on album_id = top.id join artists on artists.id = artist_id
        group by artists.id order by sum(count) desc, count(*) desc, name limit 20
      ) best`,
  );
}

export async function readArtist(
  db: Db,
  viewer: Viewer,
  artistId: string,
  cursor?: string,
): Promise<Reply<typeof getArtist>> {
  const paging = descending([sql`coalesce(release_date, '')`, sql`albums.id`], releaseDateAndId, cursor);
  const discography = sql`select ${listedAlbumColumns('albums', viewer)}, ${paging.cursor}
    from album_artists join albums on albums.id = album_id
    where artist_id = artists.id and ${paging.isPast} ${paging.orderAndLimit}`;
  const row = await first<ArtistCard & { albums: Paged<ListedAlbum>[] }>(
    db,
    sql`select ${artistColumns('artists', viewer)}, ${jsonList(discography)} as albums from artists where id = ${artistId}`,
  );
  const { albums, ...artist } = orNotFound(row, 'artist');
  return { artist, ...toPage(albums) };
}
