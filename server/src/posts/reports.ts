/** Reports, which queue a post for the editors and can hide it. */
import type { ReportReason } from '@runback/core/api/posts';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first } from '../db/query';
import { badInput, orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';

const REPORTS_TO_HIDE = 3;

/** A hidden post and a blocked author's post can be reported too: the reporter may have read it earlier. */
export async function reportPost(
  tx: Db,
  viewer: Viewer,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  await lockUsers(tx, viewer.id);
  // The row lock serializes concurrent reports, so that each one counts all earlier ones.
  const post = await first<{ authorId: string | null }>(
    tx,
    sql`select user_id as "authorId" from posts where id = ${postId} for no key update`,
  );
  if (orNotFound(post?.authorId, 'post') === viewer.id)
    throw badInput("That's your own post. You can delete it instead.", 'own_post');

  await sql`insert into post_reports (post_id, user_id, reason) values (${postId}, ${viewer.id}, ${reason})
    on conflict (post_id, user_id) do update set reason = excluded.reason`.execute(tx);
  await sql`update posts set reported_at = coalesce(reported_at, ${viewer.now}),
      is_hidden = is_hidden
        or (not is_restored and (select count(*) from post_reports where post_id = posts.id) >= ${REPORTS_TO_HIDE})
    where id = ${postId}`.execute(tx);
}
