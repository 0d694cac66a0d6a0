/** What the Activity tab and the tab bar's counts show. */
import type { FeedItem, getInbox, Notification } from '@runback/core/api/activity';
import type { Reply } from '@runback/core/api/route';
import { count, type Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, one, type Sql } from '../db/query';
import { albumJson, personJson } from '../db/shapes';
import { hasTheMove } from '../duels/endings';
import { selectSealedAlbumIds, visibleRatings } from '../duels/sealing';
import { cursorTime, descending, PAGE_SIZE, type Paged, toPage } from '../http/paging';
import type { Viewer } from '../http/router';

export function notificationColumns(now: Date): Sql {
  return sql`notifications.id, kind, ${personJson('notifications.actor_id', now)} as actor,
    ${albumJson('notifications.album_id')} as album, details as values, link, is_read as "isRead", at`;
}

/** The app shows 100 unread as "99+", so the count stops there. */
export function readInbox(db: Db, viewer: Viewer): Promise<Reply<typeof getInbox>> {
  return one(
    db,
    sql`select ${selectSealedAlbumIds(viewer)} as "sealedAlbumIds",
      (select count(*) filter (where not is_read) from (
        select is_read from notifications where user_id = ${viewer.id} order by id desc limit 100
      ) latest) as unread,
      (select count(*) from duel_players me join duels on id = duel_id
        where user_id = ${viewer.id} and ended_at is null and expires_at > ${viewer.now} and ${hasTheMove('me')})
      + (select count(*) filter (where outcome is not null and not is_revealed) from (
        select outcome, is_revealed from duel_players where user_id = ${viewer.id} and ended_at is not null
        order by ended_at desc, duel_id desc limit ${sql.lit(PAGE_SIZE)}
      ) first_page) as "duelMoves"`,
  );
}

export async function readNotifications(
  db: Db,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Notification>> {
  const paging = descending([sql`id`], z.tuple([count]), cursor);
  const rows = await all<Paged<Notification>>(
    db,
    sql`select ${notificationColumns(viewer.now)}, ${paging.cursor} from notifications
      where user_id = ${viewer.id} and ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

export async function readFeed(db: Db, viewer: Viewer, cursor?: string): Promise<Page<FeedItem>> {
  const paging = descending(
    [sql`saved_at`, sql`album_id`, sql`theirs.user_id`],
    z.tuple([cursorTime, z.guid(), z.guid()]),
    cursor,
  );
  const rows = await all<Paged<FeedItem>>(
    db,
    sql`select ${personJson('page.user_id', viewer.now)} as person, ${albumJson('page.album_id')} as album,
        score, saved_at as "savedAt", cursor
      from (
        select theirs.*, ${paging.cursor} from follows, lateral (
          select user_id, album_id, score, saved_at from ${visibleRatings(viewer)} theirs
          where user_id = target_id and ${paging.isPast} ${paging.orderAndLimit}
        ) theirs where follows.user_id = ${viewer.id} ${paging.orderAndLimit}
      ) page`,
  );
  return toPage(rows);
}
