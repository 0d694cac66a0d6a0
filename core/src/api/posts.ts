/** An album's discussion: reviews, threads, replies and reports. */
import { z } from 'zod';
import { route } from './route';
import { albumCard, count, id, idParams, instant, page, pageQuery, person, score, text } from './shapes';

export const MAX_POST_LENGTH = 2000;

/** `replyCount` stops at this value, so that a long thread does not slow the page that lists it. */
export const MAX_REPLY_COUNT = 100;

export const ROOT_POST_KINDS = ['review', 'thread'] as const;
export type RootPostKind = (typeof ROOT_POST_KINDS)[number];

export const POST_KINDS = [...ROOT_POST_KINDS, 'reply'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const REPORT_REASONS = ['spam', 'abuse', 'leak', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const postBody = text(MAX_POST_LENGTH).regex(/\S/, 'Write something first');
const postInput = z.object({ body: postBody });

const post = z.object({
  id,
  albumId: id,
  kind: z.enum(POST_KINDS),
  status: z.enum(['published', 'hidden', 'deleted']).describe('hidden: by reports, or by a block'),
  author: person.nullable().describe('null when the viewer cannot read the post'),
  body: z.string().nullable().describe('null when the viewer cannot read the post'),
  score: score.nullable().describe("The author's album score, on a review. null while sealed by a duel"),
  recipient: person.nullable().describe('The author of the reply that this reply answers'),
  replyCount: count.describe(`The replies that the viewer can read, up to ${MAX_REPLY_COUNT}`),
  isReported: z.boolean().describe('Whether the viewer has an open report on the post'),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Post = z.infer<typeof post>;

const discussion = z.object({
  album: albumCard,
  myScore: score.nullable(),
  myReview: post.nullable(),
  isSealed: z.boolean(),
});
export type Discussion = z.infer<typeof discussion>;

export const getDiscussion = route({
  method: 'GET',
  path: '/albums/:id/discussion',
  summary: 'An album with my score and my review',
  params: idParams,
  reply: discussion,
});

export const listPosts = route({
  method: 'GET',
  path: '/albums/:id/posts',
  summary: "An album's reviews or threads, newest first",
  params: idParams,
  query: pageQuery.extend({ kind: z.enum(ROOT_POST_KINDS) }),
  reply: page(post),
});

export const getPost = route({
  method: 'GET',
  path: '/posts/:id',
  summary: 'One post and its album',
  params: idParams,
  reply: z.object({ post, album: albumCard }),
});

export const listReplies = route({
  method: 'GET',
  path: '/posts/:id/replies',
  summary: 'The replies under a review or a thread, oldest first',
  params: idParams,
  query: pageQuery,
  reply: page(post),
});

export const saveReview = route({
  method: 'PUT',
  path: '/albums/:id/review',
  summary: 'Post or edit my review of an album that I have rated',
  params: idParams,
  body: postInput,
  reply: z.object({ id, xp: count }),
});

export const createThread = route({
  method: 'POST',
  path: '/albums/:id/threads',
  summary: 'Start a thread',
  params: idParams,
  body: postInput,
  reply: z.object({ id }),
});

export const createReply = route({
  method: 'POST',
  path: '/posts/:id/replies',
  summary: 'Reply to a post, which notifies its author',
  params: idParams,
  body: postInput,
  reply: z.object({ id }),
});

export const deletePost = route({
  method: 'DELETE',
  path: '/posts/:id',
  summary: 'Delete my post. Its replies stay',
  params: idParams,
});

export const reportPost = route({
  method: 'PUT',
  path: '/posts/:id/report',
  summary: 'Report a post to the editors',
  params: idParams,
  body: z.object({ reason: z.enum(REPORT_REASONS) }),
});
