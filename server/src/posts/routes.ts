/** Discussion and its moderation. */
import * as moderationApi from '@runback/core/api/moderation';
import * as api from '@runback/core/api/posts';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { readReportedPosts, removePost, restorePost } from './moderation';
import { readDiscussion, readPost, readReplies, readRootPosts } from './read';
import { reportPost } from './reports';
import { createReply, createThread, deleteOwnPost, saveReview } from './write';

export const postsFeature: Feature = ({ db, pool, handle }) => {
  const limitPosts = hourlyLimit(pool, 'posts', 120);
  const limitReports = hourlyLimit(pool, 'reports', 60);

  handle(api.getDiscussion, ({ viewer, params }) => readDiscussion(db, viewer, params.id));
  handle(api.listPosts, ({ viewer, params, query }) => readRootPosts(db, viewer, { params, query }));
  handle(api.getPost, ({ viewer, params }) => readPost(db, viewer, params.id));
  handle(api.listReplies, ({ viewer, params, query }) => readReplies(db, viewer, params.id, query.cursor));

  handle(api.saveReview, async ({ viewer, params, body }) => {
    await limitPosts(viewer.id);
    return transact(db, (tx) => saveReview(tx, viewer, params.id, body.body));
  });
  handle(api.createThread, async ({ viewer, params, body }) => {
    await limitPosts(viewer.id);
    return transact(db, (tx) => createThread(tx, viewer, params.id, body.body));
  });
  handle(api.createReply, async ({ viewer, params, body }) => {
    await limitPosts(viewer.id);
    return transact(db, (tx) => createReply(tx, viewer, params.id, body.body));
  });
  handle(api.deletePost, ({ viewer, params }) => transact(db, (tx) => deleteOwnPost(tx, viewer, params.id)));
  handle(api.reportPost, async ({ viewer, params, body }) => {
    await limitReports(viewer.id);
    await transact(db, (tx) => reportPost(tx, viewer, params.id, body.reason));
  });

  handle(moderationApi.listReportedPosts, ({ now, query }) => readReportedPosts(db, now, query.cursor));
  handle(moderationApi.restorePost, ({ params }) => transact(db, (tx) => restorePost(tx, params.id)));
  handle(moderationApi.removePost, ({ params }) => transact(db, (tx) => removePost(tx, params.id)));
};
