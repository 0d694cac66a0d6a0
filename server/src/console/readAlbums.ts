import type { AlbumDetails, AlbumRow, listConsoleAlbums } from '@runback/core/api/console';
import type { ParsedInput } from '@runback/core/api/route';
import type { Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { comingSoonKey } from '../catalogue/announced';
import { pageByTextKey } from '../catalogue/pageByTextKey';
import type { Db } from '../db/connect';
import { all, first } from '../db/query';
import { albumColumns, jsonList } from '../db/shapes';
import { type Paged, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import { filterBySearch } from './filterBySearch';

const rowColumns = sql`${albumColumns('albums')}, is_listed as "isListed",
  (select count(*) from tracks where album_id = albums.id and not is_retired) as "trackCount",
  (select count(*) from release_alerts where album_id = albums.id and sent_at is null) as "alertCount"`;

export async function listAlbums(
  db: Db,
  { q, status, cursor }: ParsedInput<typeof listConsoleAlbums>['query'],
): Promise<Page<AlbumRow>> {
  const paging = pageByTextKey(status === 'announced' ? comingSoonKey : sql`search_key`, cursor);
  // `status` is a literal, because a prepared statement's parameter cannot match a partial index.
  const rows = await all<Paged<AlbumRow>>(
    db,
    sql`select ${rowColumns}, ${paging.cursor}
      from ${filterBySearch('albums', sql`title || ' ' || artist_credit`, q)}
      where ${status ? sql`status = ${sql.lit(status)}` : sql`true`} and ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export async function readAlbumDetails(db: Db, albumId: string): Promise<AlbumDetails> {
  const tracks = sql`select id, title, disc, featuring, duration_ms as "durationMs",
      preview_url as "previewUrl", is_interlude_hint as "isInterludeHint"
    from tracks where album_id = albums.id and not is_retired order by disc, position`;
  const album = await first<AlbumDetails>(
    db,
    sql`select ${rowColumns}, edited_fields as "editedFields", ${jsonList(tracks)} as tracks,
        array(select artist_id from album_artists where album_id = albums.id order by position) as "artistIds"
      from albums where id = ${albumId}`,
  );
  return orNotFound(album, 'album');
}
