/** Creates, replaces and deletes a user's own lists. */
import { sortByTier } from '@runback/core/albumList';
import type { AlbumList, ListInput } from '@runback/core/api/lists';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import { notFound, orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { readList } from './read';

async function insertItems(tx: Db, listId: string, items: ListInput['items']): Promise<void> {
  const sortedItems = sortByTier(items);
  const insertedRows = await all(
    tx,
    sql`insert into list_items (list_id, position, album_id, tier)
      select ${listId}, position, album_id, tier
      from unnest(
        ${sortedItems.map(({ albumId }) => albumId)}::uuid[],
        ${sortedItems.map(({ tier }) => tier)}::list_tier[]
      ) with ordinality item (album_id, tier, position)
      join albums on albums.id = album_id
      returning album_id`,
  );
  if (insertedRows.length < items.length) throw notFound('album');
}

export async function createList(
  tx: Db,
  viewer: Viewer,
  { title, kind, items }: ListInput,
): Promise<AlbumList> {
  const { id } = await tx
    .insertInto('lists')
    .values({ user_id: viewer.id, title, kind, updated_at: viewer.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertItems(tx, id, items);
  return readList(tx, viewer, id);
}

export async function updateList(
  tx: Db,
  viewer: Viewer,
  listId: string,
  { title, kind, items }: ListInput,
): Promise<AlbumList> {
  const updated = await tx
    .updateTable('lists')
    .set({ title, kind, updated_at: viewer.now })
    .where('id', '=', listId)
    .where('user_id', '=', viewer.id)
    .returning('id')
    .executeTakeFirst();
  orNotFound(updated, 'list');
  await tx.deleteFrom('list_items').where('list_id', '=', listId).execute();
  await insertItems(tx, listId, items);
  return readList(tx, viewer, listId);
}

export async function deleteList(db: Db, viewer: Viewer, listId: string): Promise<void> {
  const deleted = await db
    .deleteFrom('lists')
    .where('id', '=', listId)
    .where('user_id', '=', viewer.id)
    .returning('id')
    .executeTakeFirst();
  orNotFound(deleted, 'list');
}
