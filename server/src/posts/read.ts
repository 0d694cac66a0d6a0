/** Reads posts as one viewer sees them, after reports, blocks and duel sealing. */
import {
  type Discussion,
  type getPost,
  type listPosts,
  MAX_REPLY_COUNT,
  type Post,
} from '@runback/core/api/posts';
import type { ParsedInput, Reply } from '@runback/core/api/route';
import { count, type Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { first, type Sql } from '../db/query';
import { albumJson, jsonList, jsonRow, personJson } from '../db/shapes';
import { isSealed, visibleRatings } from '../duels/sealing';
import { descending, type Paged, pageLimit, readCursor, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';

const sequenceCursor = z.tuple([count]);

/** Whether `viewer` may read the body of the post at `alias`. An author can read their own hidden post. */
export function isReadable(viewer: Viewer, alias: string): Sql<boolean> {
  const post = sql.id(alias);
  return sql`(${post}.user_id is not null and (not ${post}.is_hidden or ${post}.user_id = ${viewer.id})
    and not ${isBlockedEitherWay(viewer.id, sql`${post}.user_id`)})`;
}

function selectReadableReplies(viewer: Viewer): Sql {
  return sql`select from posts reply where reply.parent_id = posts.id and ${isReadable(viewer, 'reply')}`;
}

/** An unreadable root post is still listed, without its content, while it has readable replies. */
function isListed(viewer: Viewer): Sql<boolean> {
  return sql`(${isReadable(viewer, 'posts')} or exists (${selectReadableReplies(viewer)}))`;
}

/** Selects a `Post` for each row of the posts table that `clauses` (where, order by and limit) matches. */
function selectPosts(viewer: Viewer, clauses: Sql, ...extraColumns: Sql[]): Sql<Post> {
  const columns = sql`id, album_id as "albumId", kind, created_at as "createdAt",
    case when user_id is null then 'deleted' when is_hidden or not is_readable then 'hidden'
      else 'published' end as status,
    case when is_readable then ${personJson('posts.user_id', viewer.now)} end as author,
    case when is_readable then body end as body,
    case when is_readable then edited_at end as "editedAt",
    case when is_readable and kind = 'review' then (
      select score from ${visibleRatings(viewer)} rating
      where rating.user_id = posts.user_id and rating.album_id = posts.album_id
    ) end as score,
    case when recipient_id is not null and not ${isBlockedEitherWay(viewer.id, sql`posts.recipient_id`)}
      then ${personJson('posts.recipient_id', viewer.now)} end as recipient,
    (select count(*) from (${selectReadableReplies(viewer)} limit ${sql.lit(MAX_REPLY_COUNT)}) replies)
      as "replyCount",
    exists (select from post_reports where post_id = posts.id and user_id = ${viewer.id}) as "isReported"`;

  return sql`select ${sql.join([columns, ...extraColumns])}
    from (select *, ${isReadable(viewer, 'posts')} as is_readable from posts ${clauses}) posts`;
}

export async function readDiscussion(db: Db, viewer: Viewer, albumId: string): Promise<Discussion> {
  const myReview = selectPosts(
    viewer,
    sql`where user_id = ${viewer.id} and album_id = ${albumId} and kind = 'review'`,
  );
  const discussion = await first<Discussion>(
    db,
    sql`select ${albumJson('albums.id')} as album, ${jsonRow(myReview)} as "myReview",
        (select score from ratings where user_id = ${viewer.id} and album_id = albums.id) as "myScore",
        ${isSealed(viewer, sql`albums.id`)} as "isSealed"
      from albums where id = ${albumId}`,
  );
  return orNotFound(discussion, 'album');
}

export async function readRootPosts(
  db: Db,
  viewer: Viewer,
  { params, query }: ParsedInput<typeof listPosts>,
): Promise<Page<Post>> {
  const paging = descending([sql`sequence_number`], sequenceCursor, query.cursor);
  const posts = selectPosts(
    viewer,
    sql`where album_id = ${params.id} and kind = ${query.kind} and ${paging.isPast} and ${isListed(viewer)}
      ${paging.orderAndLimit}`,
    paging.cursor,
  );
  const album = await first<{ posts: Paged<Post>[] }>(
    db,
    sql`select ${jsonList(posts)} as posts from albums where id = ${params.id}`,
  );
  return toPage(orNotFound(album, 'album').posts);
}

export async function readPost(db: Db, viewer: Viewer, postId: string): Promise<Reply<typeof getPost>> {
  const row = await first<Reply<typeof getPost>>(
    db,
    sql`select to_json(post) as post, ${albumJson('post.albumId')} as album
      from (${selectPosts(viewer, sql`where id = ${postId} and ${isListed(viewer)}`)}) post`,
  );
  return orNotFound(row, 'post');
}

export async function readReplies(
  db: Db,
  viewer: Viewer,
  postId: string,
  cursor?: string,
): Promise<Page<Post>> {
  const [lastSequenceNumber] = readCursor(sequenceCursor, cursor) ?? [0];
  const replies = selectPosts(
    viewer,
    sql`where parent_id = ${postId} and sequence_number > ${lastSequenceNumber} and ${isReadable(viewer, 'posts')}
      order by sequence_number ${pageLimit}`,
    sql`json_build_array(sequence_number) as cursor`,
  );
  const parent = await first<{ replies: Paged<Post>[] }>(
    db,
    sql`select ${jsonList(replies)} as replies from posts where id = ${postId} and ${isListed(viewer)}`,
  );
  return toPage(orNotFound(parent, 'post').replies);
}
