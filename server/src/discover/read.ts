import type { ListedAlbum } from '@runback/core/api/catalogue';
import type { Discover, UpcomingAlbum } from '@runback/core/api/discover';
import type { Page } from '@runback/core/api/shapes';
import { DAY_MS, later } from '@runback/core/calendar';
import { toIsoDate } from '@runback/core/releaseDate';
import { sql } from 'kysely';
import { comingSoonKey } from '../catalogue/announced';
import { releaseDateAndId } from '../catalogue/browse';
import { pageByTextKey } from '../catalogue/pageByTextKey';
import type { Db } from '../db/connect';
import { all, one, type Sql } from '../db/query';
import { albumColumns, jsonList, jsonRow, listedAlbumColumns } from '../db/shapes';
import { descending, type Paged, toPage } from '../http/paging';
import type { Viewer } from '../http/router';
import { selectHasAlert } from './alerts';

const NEW_RELEASE_MAX_AGE_MS = 90 * DAY_MS;
const NEW_RELEASE_PREVIEW_COUNT = 10;
const COMING_SOON_PREVIEW_COUNT = 4;

const newReleaseKey = sql`coalesce(release_date, '')`;

/** The from and where clauses of the viewer's new releases. */
function filterNewReleases(viewer: Viewer): Sql {
  const cutoff = later(viewer.now, -NEW_RELEASE_MAX_AGE_MS);
  return sql`from albums where status = 'released' and id = any(array(
      select album_id from artist_follows join album_artists using (artist_id)
      where user_id = ${viewer.id} and (select release_date from albums where id = album_id) >= ${toIsoDate(cutoff)}
      union
      select album_id from release_alerts where user_id = ${viewer.id} and (sent_at is null or sent_at >= ${cutoff})
    ))`;
}

/** The from and where clauses of Coming soon. An album whose date has passed is left out. */
function filterComingSoon(now: Date): Sql {
  return sql`from albums where status = 'announced' and is_listed and ${comingSoonKey} >= ${toIsoDate(now)}`;
}

export function readDiscover(db: Db, viewer: Viewer): Promise<Discover> {
  const newReleases = sql`select ${listedAlbumColumns('albums', viewer)} ${filterNewReleases(viewer)}
    order by ${newReleaseKey} desc, id desc limit ${sql.lit(NEW_RELEASE_PREVIEW_COUNT)}`;
  const comingSoon = sql`select ${albumColumns('albums')}, ${selectHasAlert(viewer)} ${filterComingSoon(viewer.now)}
    order by ${comingSoonKey}, id limit ${sql.lit(COMING_SOON_PREVIEW_COUNT)}`;
  const albumOfTheWeek = sql`select ${listedAlbumColumns('albums', viewer)}, note
    from weekly_albums join albums on id = album_id
    where week_start <= ${toIsoDate(viewer.now)} and status = 'released' order by week_start desc limit 1`;

  return one(
    db,
    sql`select exists (select from artist_follows where user_id = ${viewer.id}) as "followsArtists",
      ${jsonList(newReleases)} as "newReleases", ${jsonRow(albumOfTheWeek)} as "albumOfTheWeek",
      ${jsonList(comingSoon)} as "comingSoon"`,
  );
}

export async function readNewReleases(db: Db, viewer: Viewer, cursor?: string): Promise<Page<ListedAlbum>> {
  const paging = descending([newReleaseKey, sql`id`], releaseDateAndId, cursor);
  const rows = await all<Paged<ListedAlbum>>(
    db,
    sql`select ${listedAlbumColumns('albums', viewer)}, ${paging.cursor}
      ${filterNewReleases(viewer)} and ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export async function readComingSoon(db: Db, viewer: Viewer, cursor?: string): Promise<Page<UpcomingAlbum>> {
  const paging = pageByTextKey(comingSoonKey, cursor);
  const rows = await all<Paged<UpcomingAlbum>>(
    db,
    sql`select ${albumColumns('albums')}, ${selectHasAlert(viewer)}, ${paging.cursor}
      ${filterComingSoon(viewer.now)} and ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}
