/** Gives existing rows the MBIDs of incoming editions, so that the import does not add duplicates. */
import { sql } from 'kysely';
import { uniqBy } from 'lodash-es';
import type { Db } from '../../db/connect';
import { all } from '../../db/query';
import { searchKey } from '../../search/terms';
import type { Edition } from './edition';

interface Link {
  albumId: string;
  albumMbid: string;
  artistMbid: string;
  artistKey: string;
}

/**
 * Matches release groups that no album has. An album matches if its stored edition has moved to the group,
 * as in a merge, or if an editor added it with the same title and first artist.
 */
function findLinks(tx: Db, editions: Edition[]): Promise<Link[]> {
  const incoming = editions.map(({ albumMbid, editionMbid, title, artists: [artist] }) => ({
    albumMbid,
    editionMbid,
    titleKey: searchKey(title),
    artistMbid: artist?.mbid,
    artistKey: artist && searchKey(artist.name),
  }));
  return all(
    tx,
    sql`select matched.id as "albumId", "albumMbid", "artistMbid", "artistKey"
      from json_to_recordset(${JSON.stringify(incoming)})
        incoming ("albumMbid" uuid, "editionMbid" uuid, "titleKey" text, "artistMbid" uuid, "artistKey" text),
      lateral (
        select id from albums where edition_mbid = "editionMbid"
        union all
        select id from albums where mbid is null and search_key = "titleKey" and status <> 'vault' and (
          select bool_or(coalesce(artists.mbid = "artistMbid", artists.search_key = "artistKey"))
          from album_artists join artists on artists.id = artist_id where album_id = albums.id
        )
        limit 1
      ) matched
      where (select id from albums where mbid = "albumMbid") is null`,
  );
}

export async function linkAlbums(tx: Db, editions: Edition[]): Promise<void> {
  const links = uniqBy(uniqBy(await findLinks(tx, editions), 'albumMbid'), 'albumId');
  for (const { albumId, albumMbid, artistMbid, artistKey } of links) {
    await tx.updateTable('albums').set({ mbid: albumMbid }).where('id', '=', albumId).execute();
    await sql`update artists set mbid = ${artistMbid}
      where not exists (select from artists where mbid = ${artistMbid}) and id = (
        select id from album_artists join artists on id = artist_id
        where album_id = ${albumId} and mbid is null and search_key = ${artistKey} limit 1
      )
    `.execute(tx);
  }
}
