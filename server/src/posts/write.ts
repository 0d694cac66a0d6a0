/** Creates, edits and deletes a user's own posts. */
import type * as api from '@runback/core/api/posts';
import type { Reply } from '@runback/core/api/route';
import { later, MINUTE_MS } from '@runback/core/calendar';
import { XP } from '@runback/core/xp';
import { sql } from 'kysely';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first, one } from '../db/query';
import { orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { awardXp } from '../seasons/awards';
import { isReadable } from './read';

/** An identical post within this interval is treated as the retry of a request whose response was lost. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;

interface NewPost {
  albumId: string;
  kind: api.PostKind;
  body: string;
  parentId?: string;
  recipientId?: string;
}

function insertPost(tx: Db, viewer: Viewer, post: NewPost): Promise<{ id: string }> {
  return one(
    tx,
    sql`insert into posts (album_id, user_id, kind, parent_id, recipient_id, body, created_at)
      values (${post.albumId}, ${viewer.id}, ${post.kind}, ${post.parentId ?? null}, ${post.recipientId ?? null},
        ${post.body}, ${viewer.now})
      returning id`,
  );
}

function findDuplicatePost(tx: Db, viewer: Viewer, post: NewPost): Promise<{ id: string } | undefined> {
  return first(
    tx,
    sql`select id from posts where user_id = ${viewer.id} and created_at > ${later(viewer.now, -RETRY_WINDOW_MS)}
      and (album_id, kind, body, parent_id, recipient_id) is not distinct from
        (${post.albumId}, ${post.kind}, ${post.body}, ${post.parentId ?? null}, ${post.recipientId ?? null})`,
  );
}

async function editReview(tx: Db, viewer: Viewer, reviewId: string, body: string): Promise<void> {
  await sql`update posts set body = ${body}, edited_at = ${viewer.now}, is_restored = false
    where id = ${reviewId} and body <> ${body}`.execute(tx);
}

async function requireRating(tx: Db, viewer: Viewer, albumId: string): Promise<void> {
  const album = await first<{ isRated: boolean }>(
    tx,
    sql`select exists (select from ratings where user_id = ${viewer.id} and album_id = albums.id) as "isRated"
      from albums where id = ${albumId}`,
  );
  if (!orNotFound(album, 'album').isRated)
    throw wrongState('rating_required', 'Rate this album before you review it.');
}

export async function saveReview(
  tx: Db,
  viewer: Viewer,
  albumId: string,
  body: string,
): Promise<Reply<typeof api.saveReview>> {
  await lockUsers(tx, viewer.id);
  const review = await first<{ id: string; isHidden: boolean }>(
    tx,
    sql`select id, is_hidden as "isHidden" from posts
      where user_id = ${viewer.id} and album_id = ${albumId} and kind = 'review' for no key update`,
  );
  if (review?.isHidden)
    throw wrongState('post_hidden', "You can't edit this review until an editor has looked at it.");
  if (review) {
    await editReview(tx, viewer, review.id, body);
    return { id: review.id, xp: 0 };
  }

  await requireRating(tx, viewer, albumId);
  const { id } = await insertPost(tx, viewer, { albumId, kind: 'review', body });
  const award = await awardXp(
    tx,
    { userId: viewer.id, source: 'review', cause: albumId, amount: XP.review },
    viewer.now,
  );
  return { id, xp: award?.amount ?? 0 };
}

export async function createThread(
  tx: Db,
  viewer: Viewer,
  albumId: string,
  body: string,
): Promise<{ id: string }> {
  await lockUsers(tx, viewer.id);
  orNotFound(await first(tx, sql`select from albums where id = ${albumId} for key share`), 'album');
  const thread: NewPost = { albumId, kind: 'thread', body };
  return (await findDuplicatePost(tx, viewer, thread)) ?? insertPost(tx, viewer, thread);
}

interface ReplyTarget {
  albumId: string;
  authorId: string;
  rootId: string;
}

/** Locks both users and the root post, so that a concurrent block or deletion cannot miss the reply. */
async function lockReplyTarget(tx: Db, viewer: Viewer, postId: string): Promise<ReplyTarget> {
  const post = await tx.selectFrom('posts').select('user_id').where('id', '=', postId).executeTakeFirst();
  await lockUsers(tx, viewer.id, orNotFound(post?.user_id, 'post'));
  const target = await first<ReplyTarget>(
    tx,
    sql`select target.album_id as "albumId", target.user_id as "authorId", root.id as "rootId"
      from posts target join posts root on root.id = coalesce(target.parent_id, target.id)
      where target.id = ${postId} and ${isReadable(viewer, 'target')} for key share of root`,
  );
  return orNotFound(target, 'post');
}

export async function createReply(
  tx: Db,
  viewer: Viewer,
  postId: string,
  body: string,
): Promise<{ id: string }> {
  const { albumId, authorId, rootId } = await lockReplyTarget(tx, viewer, postId);
  const recipientId = postId === rootId ? undefined : authorId;
  const reply: NewPost = { albumId, kind: 'reply', body, parentId: rootId, recipientId };
  const duplicate = await findDuplicatePost(tx, viewer, reply);
  if (duplicate) return duplicate;

  const { id } = await insertPost(tx, viewer, reply);
  if (authorId !== viewer.id) {
    const link = `/posts/${rootId}?replyId=${id}`;
    await notify(tx, [{ userId: authorId, kind: 'replied', actorId: viewer.id, albumId, link }], viewer.now);
  }
  return { id };
}

export async function deleteOwnPost(tx: Db, viewer: Viewer, postId: string): Promise<void> {
  const deleted = await first(
    tx,
    sql`select delete_posts(array[id]) from posts where id = ${postId} and user_id = ${viewer.id}`,
  );
  orNotFound(deleted, 'post');
}
