/** The editors' queue, and their two decisions. */
import type { ReportedPost } from '@runback/core/api/moderation';
import { id, type Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, first } from '../db/query';
import { albumJson, jsonList, personJson } from '../db/shapes';
import { cursorTime, type Paged, pageLimit, readCursor, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';

const QUEUE_KEY = sql`not is_hidden, reported_at, id`;
const queueCursor = z.tuple([z.boolean(), cursorTime, id]);

/** Deleting an account deletes its reports. A hidden post stays queued even when it has none left. */
export async function readReportedPosts(db: Db, now: Date, cursor?: string): Promise<Page<ReportedPost>> {
  const lastKey = readCursor(queueCursor, cursor);
  const isAfterCursor = lastKey ? sql`(${QUEUE_KEY}) > (${sql.join(lastKey)})` : sql`true`;
  const reasons = sql`select reason, count(*) as "reportCount" from post_reports
    where post_id = posts.id group by reason order by reason`;
  const rows = await all<Paged<ReportedPost>>(
    db,
    sql`select id, kind, body, is_hidden as "isHidden", is_restored as "isRestored", reported_at as "reportedAt",
        ${personJson('posts.user_id', now)} as author, ${albumJson('posts.album_id')} as album,
        (select parent.body from posts parent where parent.id = posts.parent_id) as "parentBody",
        ${jsonList(reasons)} as reasons, json_build_array(${QUEUE_KEY}) as cursor
      from posts
      where reported_at is not null and ${isAfterCursor} and (is_hidden or exists (${reasons}))
      order by ${QUEUE_KEY} ${pageLimit}`,
  );
  return toPage(rows);
}

export async function restorePost(tx: Db, postId: string): Promise<void> {
  const restored = await first(
    tx,
    sql`update posts set is_hidden = false, is_restored = true, reported_at = null
      where id = ${postId} and reported_at is not null returning id`,
  );
  orNotFound(restored, 'reported post');
  await tx.deleteFrom('post_reports').where('post_id', '=', postId).execute();
}

export async function removePost(tx: Db, postId: string): Promise<void> {
  const removed = await first(
    tx,
    sql`select delete_posts(array[id]) from posts where id = ${postId} and reported_at is not null`,
  );
  orNotFound(removed, 'reported post');
}
