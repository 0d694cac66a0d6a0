/** Reads lists. A block in either direction hides the owner's lists. */
import { MAX_LIST_ITEMS } from '@runback/core/albumList';
import type { AlbumList, getTierListTemplate, ListSummary } from '@runback/core/api/lists';
import type { Reply } from '@runback/core/api/route';
import type { Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first } from '../db/query';
import { albumColumns, albumJson, jsonList, jsonRow, personJson } from '../db/shapes';
import { descending, type Paged, timeAndId, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';

export async function readList(db: Db, viewer: Viewer, listId: string): Promise<AlbumList> {
  const items = sql`select ${albumJson('list_items.album_id')} as album, tier
    from list_items where list_id = lists.id order by position`;
  const list = await first<AlbumList>(
    db,
    sql`select id, title, kind, updated_at as "updatedAt", ${jsonList(items)} as items,
        ${personJson('lists.user_id', viewer.now)} as owner
      from lists where id = ${listId} and not ${isBlockedEitherWay(viewer.id, sql`lists.user_id`)}`,
  );
  return orNotFound(list, 'list');
}

export async function readUserLists(
  db: Db,
  viewer: Viewer,
  userId: string,
  cursor?: string,
): Promise<Page<ListSummary>> {
  const paging = descending([sql`updated_at`, sql`lists.id`], timeAndId, cursor);
  const summaries = sql`select id, title, kind, updated_at as "updatedAt", ${paging.cursor},
      (select count(*) from list_items where list_id = lists.id) as "albumCount",
      (select cover_url from list_items join albums on albums.id = album_id
        where list_id = lists.id and cover_url is not null order by position limit 1) as "coverUrl"
    from lists
    where user_id = users.id and not ${isBlockedEitherWay(viewer.id, sql`users.id`)} and ${paging.isPast}
    ${paging.orderAndLimit}`;
  const user = await first<{ lists: Paged<ListSummary>[] }>(
    db,
    sql`select ${jsonList(summaries)} as lists from users where id = ${userId}`,
  );
  return toPage(orNotFound(user, 'listener').lists);
}

export async function readTierListTemplate(
  db: Db,
  artistId: string,
): Promise<Reply<typeof getTierListTemplate>> {
  const albums = sql`select ${albumColumns('albums')} from album_artists join albums on albums.id = album_id
    where artist_id = artists.id and status = 'released'
    order by release_date, albums.id limit ${sql.lit(MAX_LIST_ITEMS)}`;
  const template = await first<Reply<typeof getTierListTemplate>>(
    db,
    sql`select ${jsonRow(sql`select artists.id, artists.name`)} as artist, ${jsonList(albums)} as albums
      from artists where id = ${artistId}`,
  );
  return orNotFound(template, 'artist');
}
