/** The editors' queue of reported posts. */
import { z } from 'zod';
import { POST_KINDS, REPORT_REASONS } from './posts';
import { route } from './route';
import { albumCard, count, id, idParams, instant, page, pageQuery, person } from './shapes';

const reportedPost = z.object({
  id,
  kind: z.enum(POST_KINDS),
  body: z.string(),
  author: person,
  album: albumCard,
  parentBody: z.string().nullable().describe('For a reply, the body of its review or thread'),
  isHidden: z.boolean(),
  isRestored: z.boolean().describe('Whether an editor has approved this body before'),
  reasons: z.array(z.object({ reason: z.enum(REPORT_REASONS), reportCount: count })),
  reportedAt: instant,
});
export type ReportedPost = z.infer<typeof reportedPost>;

export const listReportedPosts = route({
  method: 'GET',
  path: '/console/reported-posts',
  summary: 'Reported posts: hidden ones first, then by the time of the first report',
  access: 'editor',
  query: pageQuery,
  reply: page(reportedPost),
});

export const restorePost = route({
  method: 'POST',
  path: '/console/reported-posts/:id/restore',
  summary: 'Dismiss the reports on a post and publish it again',
  access: 'editor',
  params: idParams,
});

export const removePost = route({
  method: 'DELETE',
  path: '/console/reported-posts/:id',
  summary: 'Delete a reported post. Its replies stay',
  access: 'editor',
  params: idParams,
});
