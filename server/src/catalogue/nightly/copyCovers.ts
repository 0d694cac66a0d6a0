/** The third stage: copies missing covers into the media directory. */
import { DAY_MS, later } from '@runback/core/calendar';
import { toIsoDate } from '@runback/core/releaseDate';
import { sql } from 'kysely';
import { all } from '../../db/query';
import { storeMedia } from '../../media/store';
import { type RunContext, runStage } from './progress';
import type { CoverSource } from './sources';

const MAX_COVERS_PER_RUN = 5000;
const RECENT_ALBUM_AGE_MS = 60 * DAY_MS;
const RECHECK_INTERVAL_MS = 30 * DAY_MS;

const needsCover = sql`cover_url is null and 'coverUrl' <> all(edited_fields)`;

interface CoverlessAlbum {
  id: string;
  mbid: string;
  title: string;
}

/** Recent and announced albums are checked on every run. Older ones follow, the most rated first. */
function listCoverlessAlbums({ db, now }: RunContext): Promise<CoverlessAlbum[]> {
  const isRecent = sql`(status = 'announced' or release_date >= ${toIsoDate(later(now, -RECENT_ALBUM_AGE_MS))}) is true`;
  return all(
    db,
    sql`select id, mbid, title from albums
      join album_stats on album_stats.album_id = id left join cover_checks on cover_checks.album_id = id
      where mbid is not null and ${needsCover}
        and (${isRecent} or checked_at is null or checked_at < ${later(now, -RECHECK_INTERVAL_MS)})
      order by ${isRecent} desc, checked_at nulls first, count desc, id limit ${sql.lit(MAX_COVERS_PER_RUN)}`,
  );
}

export async function copyCovers(
  context: RunContext,
  source: CoverSource,
  mediaDirectory: string,
): Promise<void> {
  const { db, now, progress, signal } = context;

  async function copyCover({ id, mbid }: CoverlessAlbum): Promise<void> {
    // Recorded before the request, so that a cover that always fails cannot block the others.
    await db
      .insertInto('cover_checks')
      .values({ album_id: id, checked_at: now })
      .onConflict((conflict) => conflict.column('album_id').doUpdateSet({ checked_at: now }))
      .execute();
    const image = await source.fetchCover(mbid, signal);
    if (!image) return;

    const { path } = await storeMedia(mediaDirectory, image, 'image');
    await sql`update albums set cover_url = ${path} where id = ${id} and ${needsCover}`.execute(db);
    progress.coverCount += 1;
  }

  const albums = await listCoverlessAlbums(context);
  const steps = albums.map((album) => ({
    subject: `Cover of ${album.title}`,
    execute: () => copyCover(album),
  }));
  await runStage(context, 'covers', steps);
}
