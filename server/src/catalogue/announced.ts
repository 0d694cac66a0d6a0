import { toIsoDate } from '@runback/core/releaseDate';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

/** The sort key of announced albums. It equals the expression of the `albums_coming_soon` index. */
export const comingSoonKey = sql`(coalesce(release_date, '9999') || '~')`;

/** Releases the announced albums that have tracks and whose full date has come. */
export async function releaseDueAlbums(db: Db, now: Date): Promise<void> {
  await sql`update albums set status = 'released'
    where status = 'announced' and release_date like '____-__-__' and release_date <= ${toIsoDate(now)}
      and exists (select from tracks where album_id = albums.id and not is_retired)
  `.execute(db);
}
