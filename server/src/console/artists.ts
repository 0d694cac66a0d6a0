import type { ArtistRow, ArtistValues, listConsoleArtists } from '@runback/core/api/console';
import type { ParsedInput } from '@runback/core/api/route';
import type { Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { escapeRegExp, union } from 'lodash-es';
import { pageByTextKey } from '../catalogue/pageByTextKey';
import type { Db } from '../db/connect';
import { takeLock } from '../db/locks';
import { all, first, isDuplicate, transact } from '../db/query';
import { type Paged, toPage } from '../http/paging';
import { orNotFound, wrongState } from '../http/refusal';
import { learnWords, searchColumns } from '../search/terms';
import { filterBySearch } from './filterBySearch';

const rowColumns = sql`id, name, mbid, (select count(*) from album_artists where artist_id = artists.id) as "albumCount"`;

export async function listArtists(
  db: Db,
  { q, cursor }: ParsedInput<typeof listConsoleArtists>['query'],
): Promise<Page<ArtistRow>> {
  const paging = pageByTextKey(sql`search_key`, cursor);
  const rows = await all<Paged<ArtistRow>>(
    db,
    sql`select ${rowColumns}, ${paging.cursor} from ${filterBySearch('artists', sql`name`, q)}
      where ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export async function readArtistRow(db: Db, artistId: string): Promise<ArtistRow> {
  return orNotFound(
    await first<ArtistRow>(db, sql`select ${rowColumns} from artists where id = ${artistId}`),
    'artist',
  );
}

function rethrowWriteError(error: unknown): never {
  throw isDuplicate(error) ? wrongState('mbid_taken', 'Another artist has that MusicBrainz ID.') : error;
}

/** Replaces the name where it stands whole, which keeps the rest of each credit as it was written. */
async function renameInCredits(tx: Db, artist: ArtistRow, newName: string): Promise<void> {
  const namePattern = new RegExp(`(?<![\\p{L}\\p{N}])${escapeRegExp(artist.name)}(?![\\p{L}\\p{N}])`, 'u');
  const albums = await tx
    .selectFrom('albums')
    .innerJoin('album_artists', 'album_id', 'id')
    .select(['id', 'title', 'artist_credit', 'edited_fields'])
    .where('artist_id', '=', artist.id)
    .execute();

  for (const album of albums) {
    const artistCredit = album.artist_credit.replace(namePattern, () => newName);
    await tx
      .updateTable('albums')
      .set({
        artist_credit: artistCredit,
        edited_fields: union(album.edited_fields, ['artistIds']),
        ...searchColumns(album.title, artistCredit, newName),
      })
      .where('id', '=', album.id)
      .execute();
  }
}

export function addArtist(db: Db, values: ArtistValues): Promise<ArtistRow> {
  const row = { ...values, ...searchColumns(values.name) };
  return transact(db, async (tx) => {
    await takeLock(tx, 'catalogue');
    const { id } = await tx.insertInto('artists').values(row).returning('id').executeTakeFirstOrThrow();
    await learnWords(tx, [row]);
    return { ...values, id, albumCount: 0 };
  }).catch(rethrowWriteError);
}

export function editArtist(db: Db, artistId: string, values: ArtistValues): Promise<ArtistRow> {
  const row = { ...values, ...searchColumns(values.name) };
  return transact(db, async (tx) => {
    await takeLock(tx, 'catalogue');
    const stored = await readArtistRow(tx, artistId);
    await tx.updateTable('artists').set(row).where('id', '=', artistId).execute();
    await learnWords(tx, [row]);
    if (values.name !== stored.name) await renameInCredits(tx, stored, values.name);
    return { ...stored, ...values };
  }).catch(rethrowWriteError);
}
