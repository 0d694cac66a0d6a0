/** Finds the catalogue's album for each one in a sheet. Names must agree; nothing is guessed. */
import { type AlbumCard, id as idSchema } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { groupBy, keyBy, uniq } from 'lodash-es';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import { albumJson } from '../db/shapes';
import { searchKey } from '../search/terms';
import type { SheetAlbum } from './readSheet';

interface Candidate {
  album: AlbumCard;
  key: string;
  artists: string[];
}

function titleKeys(title: string): string[] {
  return uniq([title, title.replaceAll('&', ' and '), title.replace(/\band\b/gi, '&')].map(searchKey));
}

function artistKey(name: string): string {
  return searchKey(name.replace(/^the\s|,\s?the$|\s(and|x)\s/gi, ' '));
}

/** Gives, for a sheet's album, every album that it could be. */
export async function findCandidates(
  db: Db,
  named: SheetAlbum[],
): Promise<(album: SheetAlbum) => AlbumCard[]> {
  const ids = named.map(({ id }) => id).filter((id) => idSchema.safeParse(id).success);
  const found = await all<Candidate>(
    db,
    sql`select ${albumJson('albums.id')} as album, search_key as key, artist_credit ||
        array(select name from album_artists join artists on id = artist_id where album_id = albums.id) as artists
      from albums where id = any(${ids}) or search_key = any(${uniq(named.flatMap(({ title }) => titleKeys(title)))})`,
  );
  const candidates = found.map((candidate) => ({ ...candidate, artists: candidate.artists.map(artistKey) }));
  const byId = new Map(Object.entries(keyBy(candidates, 'album.id')));
  const byKey = new Map(Object.entries(groupBy(candidates, 'key')));

  return ({ id, title, artist, year }) => {
    const exported = byId.get(id);
    if (exported) return [exported.album];
    const wanted = artistKey(artist);
    const albums = titleKeys(title)
      .flatMap((key) => byKey.get(key) ?? [])
      .filter(({ artists }) => artist === '' || artists.includes(wanted))
      .map(({ album }) => album);
    const ofThatYear = albums.filter(({ releaseDate }) => year !== '' && releaseDate?.startsWith(year));
    return ofThatYear.length === 1 ? ofThatYear : albums;
  };
}
