/** Editors' writes to albums. They take the catalogue lock, so they never interleave with the import. */
import type { AlbumDetails, AlbumValues } from '@runback/core/api/console';
import { type Insertable, sql } from 'kysely';
import { isEqual, union } from 'lodash-es';
import type { Db } from '../db/connect';
import { takeLock } from '../db/locks';
import { all, transact } from '../db/query';
import type { Albums } from '../db/tables';
import { badInput } from '../http/refusal';
import { learnWords, searchColumns } from '../search/terms';
import { applyChanges, listEditedFields, listFilledFields, validateStatus } from './albumRules';
import { readAlbumDetails } from './readAlbums';
import { writeTracks } from './writeTracks';

const creditFormat = new Intl.ListFormat('en', { style: 'short' });

async function readArtistNames(tx: Db, artistIds: string[]): Promise<string[]> {
  const artists = await all<{ name: string }>(
    tx,
    sql`select name from artists where id = any(${artistIds}) order by array_position(${artistIds}::uuid[], id)`,
  );
  if (artists.length < artistIds.length) throw badInput('An artist is listed twice or does not exist.');
  return artists.map(({ name }) => name);
}

async function writeCredits(tx: Db, albumId: string, artistIds: string[]): Promise<void> {
  await tx.deleteFrom('album_artists').where('album_id', '=', albumId).execute();
  await tx
    .insertInto('album_artists')
    .values(artistIds.map((artistId, position) => ({ album_id: albumId, artist_id: artistId, position })))
    .execute();
}

function toAlbumRow(
  album: AlbumValues,
  artistCredit: string,
  artistNames: string[],
): Omit<Insertable<Albums>, 'added_at'> {
  return {
    title: album.title,
    artist_credit: artistCredit,
    type: album.type,
    status: album.status,
    release_date: album.releaseDate,
    cover_url: album.coverUrl,
    is_listed: album.isListed,
    ...searchColumns(album.title, artistCredit, ...artistNames),
  };
}

export function addAlbum(db: Db, album: AlbumValues, now: Date): Promise<AlbumDetails> {
  validateStatus(album, now);
  return transact(db, async (tx) => {
    await takeLock(tx, 'catalogue');
    const artistNames = await readArtistNames(tx, album.artistIds);
    const row = toAlbumRow(album, creditFormat.format(artistNames), artistNames);
    const { id } = await tx
      .insertInto('albums')
      .values({ ...row, edited_fields: listFilledFields(album), added_at: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await learnWords(tx, [row]);
    await writeCredits(tx, id, album.artistIds);
    await writeTracks(tx, id, album.tracks);
    return readAlbumDetails(tx, id);
  });
}

export function editAlbum(
  db: Db,
  albumId: string,
  changes: Partial<AlbumValues>,
  now: Date,
): Promise<AlbumDetails> {
  return transact(db, async (tx) => {
    await takeLock(tx, 'catalogue');
    // `releaseDueAlbums` runs without the catalogue lock, and must not change the status after it is read.
    await sql`select from albums where id = ${albumId} for no key update`.execute(tx);
    const stored = await readAlbumDetails(tx, albumId);
    const album = applyChanges(stored, changes, now);
    validateStatus(album, now);

    const hasNewArtists = !isEqual(album.artistIds, stored.artistIds);
    const artistNames = await readArtistNames(tx, album.artistIds);
    const artistCredit = hasNewArtists ? creditFormat.format(artistNames) : stored.artistCredit;
    const row = toAlbumRow(album, artistCredit, artistNames);
    await tx
      .updateTable('albums')
      .set({ ...row, edited_fields: union(stored.editedFields, listEditedFields(stored, album)) })
      .where('id', '=', albumId)
      .execute();
    await learnWords(tx, [row]);
    if (hasNewArtists) await writeCredits(tx, albumId, album.artistIds);
    if (!isEqual(album.tracks, stored.tracks)) await writeTracks(tx, albumId, album.tracks);
    return readAlbumDetails(tx, albumId);
  });
}
