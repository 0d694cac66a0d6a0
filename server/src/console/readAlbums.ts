import type { AlbumRow, listConsoleAlbums } from '@runback/core/api/console';
import type { ParsedInput } from '@runback/core/api/route';
import { id, type Page, text } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, first } from '../db/query';
import { albumColumns } from '../db/shapes';
import { type Paged, pageLimit, readCursor, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import { parseQuery } from '../search/query';

const rowColumns = sql`${albumColumns('albums')},
  (select count(*) from tracks where album_id = albums.id and not is_retired) as "trackCount"`;

export async function listAlbums(
  db: Db,
  { q, status, cursor }: ParsedInput<typeof listConsoleAlbums>['query'],
): Promise<Page<AlbumRow>> {
  const lastKey = readCursor(z.tuple([text(400), id]), cursor);
  const rows = await all<Paged<AlbumRow>>(
    db,
    sql`select ${rowColumns}, json_build_array(search_key, id) as cursor from albums
      where ${q?.trim() ? parseQuery(q).matches(sql`title || ' ' || artist_credit`) : sql`true`}
        and ${status ? sql`status = ${status}` : sql`true`}
        and ${lastKey ? sql`(search_key, id) > (${sql.join(lastKey)})` : sql`true`}
      order by search_key, id ${pageLimit}`,
  );
  return toPage(rows);
}

export async function readAlbum(db: Db, albumId: string): Promise<AlbumRow> {
  return orNotFound(
    await first<AlbumRow>(db, sql`select ${rowColumns} from albums where id = ${albumId}`),
    'album',
  );
}
