import type { ListedAlbum } from '@runback/core/api/catalogue';
import type { Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import { listedAlbumColumns } from '../db/shapes';
import { descending, type Paged, timeAndId, toPage } from '../http/paging';
import type { Viewer } from '../http/router';

/** Titles and covers are visible to every account. The album route withholds the tracks without Pro. */
export async function readVaultPage(db: Db, viewer: Viewer, cursor?: string): Promise<Page<ListedAlbum>> {
  const paging = descending([sql`added_at`, sql`albums.id`], timeAndId, cursor);
  const rows = await all<Paged<ListedAlbum>>(
    db,
    sql`select ${listedAlbumColumns('albums', viewer)}, ${paging.cursor}
      from albums where status = 'vault' and ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}
