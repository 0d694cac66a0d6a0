import { weekDate, type WeeklyAlbum, type WeeklyAlbumValues } from '@runback/core/api/console';
import type { Page } from '@runback/core/api/shapes';
import { weekStart } from '@runback/core/calendar';
import { toIsoDate } from '@runback/core/releaseDate';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, one } from '../db/query';
import { albumJson } from '../db/shapes';
import { descending, type Paged, toPage } from '../http/paging';
import { orNotFound, wrongState } from '../http/refusal';

const rowColumns = sql`week_start as id, album_id as "albumId", note, ${albumJson('weekly_albums.album_id')} as album`;

function getMonday(date: string): string {
  return toIsoDate(weekStart(new Date(date)));
}

export async function readWeeklyAlbums(db: Db, cursor?: string): Promise<Page<WeeklyAlbum>> {
  const paging = descending([sql`week_start`], z.tuple([weekDate]), cursor);
  const rows = await all<Paged<WeeklyAlbum>>(
    db,
    sql`select ${rowColumns}, ${paging.cursor} from weekly_albums where ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export async function saveWeeklyAlbum(
  db: Db,
  date: string,
  { albumId, note }: WeeklyAlbumValues,
): Promise<WeeklyAlbum> {
  const album = await db.selectFrom('albums').select('status').where('id', '=', albumId).executeTakeFirst();
  if (orNotFound(album, 'album').status === 'vault') {
    throw wrongState('vault_album', "A vault album can't be the album of the week.");
  }
  return one(
    db,
    sql`insert into weekly_albums (week_start, album_id, note) values (${getMonday(date)}, ${albumId}, ${note || null})
      on conflict (week_start) do update set album_id = excluded.album_id, note = excluded.note
      returning ${rowColumns}`,
  );
}

export async function deleteWeeklyAlbum(db: Db, date: string): Promise<void> {
  await sql`delete from weekly_albums where week_start = ${getMonday(date)}`.execute(db);
}
