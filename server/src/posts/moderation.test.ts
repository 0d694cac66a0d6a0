import { listReportedPosts, removePost, restorePost } from '@runback/core/api/moderation';
import { getPost, listPosts } from '@runback/core/api/posts';
import { createEditor } from '@runback/test/editor';
import { postReply, postReview, postThread, reportAsSpam, reportFromNewAccounts } from '@runback/test/posts';
import { allPages, refusal, test as serverTest } from '@runback/test/serverTest';
import { rate } from '@runback/test/world';
import { range } from 'lodash-es';
import { expect } from 'vitest';

const test = serverTest.extend({
  author: async ({ world }, provide) => provide(await world.listener()),
  reader: async ({ world }, provide) => provide(await world.listener()),
  album: async ({ world }, provide) => provide(await world.album()),
  editor: async ({ world }, provide) => provide(await createEditor(world)),
  async review({ author, album }, provide) {
    await rate(author, album, 8);
    const { id } = await postReview(author, album);
    await provide({ id });
  },
});

function listReviews(user, album) {
  return allPages(user, listPosts, { params: album, query: { kind: 'review' } });
}

async function hideAndRestore(world, editor, review) {
  await reportFromNewAccounts(world, review, 3);
  await editor.call(restorePost, { params: review });
}

test('one account reporting three times hides nothing', async ({ world, reader, album, review }) => {
  await Promise.all(range(3).map(() => reportAsSpam(reader, review)));
  await reportFromNewAccounts(world, review, 1);
  expect(await listReviews(reader, album)).toMatchObject([{ status: 'published', isReported: true }]);
});

test('three concurrent reports hide a post from everyone but its author', async ({
  world,
  author,
  reader,
  album,
  review,
}) => {
  await reportFromNewAccounts(world, review, 3);
  expect(await listReviews(reader, album)).toEqual([]);
  expect(await refusal(reader.call(getPost, { params: review }))).toBe('404 not_found');
  expect(await listReviews(author, album)).toMatchObject([{ status: 'hidden', body: 'A review' }]);
});

test('an author cannot report their own post', async ({ author, review }) => {
  expect(await refusal(reportAsSpam(author, review))).toBe('400 own_post');
});

test('a hidden review cannot be edited', async ({ world, author, album, review }) => {
  await reportFromNewAccounts(world, review, 3);
  expect(await refusal(postReview(author, album, 'Changed'))).toBe('409 post_hidden');
});

test('after a restore, new reports queue a post again without hiding it', async ({
  world,
  editor,
  album,
  review,
}) => {
  await hideAndRestore(world, editor, review);
  expect(await allPages(editor, listReportedPosts)).toEqual([]);

  await reportFromNewAccounts(world, review, 3);
  expect(await listReviews(editor, album)).toMatchObject([{ status: 'published' }]);
  expect(await allPages(editor, listReportedPosts)).toMatchObject([
    { isHidden: false, isRestored: true, reasons: [{ reason: 'spam', reportCount: 3 }] },
  ]);
});

test('a restored review can be hidden again once its body changes', async ({
  world,
  author,
  editor,
  album,
  review,
}) => {
  await hideAndRestore(world, editor, review);
  await postReview(author, album, 'Changed');
  await reportFromNewAccounts(world, review, 3);
  expect(await listReviews(editor, album)).toEqual([]);
});

test('removing a post deletes its body and keeps its replies', async ({ reader, editor, album, review }) => {
  await postReply(reader, review);
  await reportAsSpam(reader, review);
  await editor.call(removePost, { params: review });
  expect(await listReviews(reader, album)).toMatchObject([{ status: 'deleted', body: null, replyCount: 1 }]);
  expect(await refusal(editor.call(restorePost, { params: review }))).toBe('404 not_found');
});

test('a hidden post stays queued after its reporters are deleted', async ({ world, editor, review }) => {
  const reporters = await reportFromNewAccounts(world, review, 3);
  await world.query(
    'delete from users where id = any($1)',
    reporters.map(({ id }) => id),
  );
  expect(await allPages(editor, listReportedPosts)).toMatchObject([{ isHidden: true, reasons: [] }]);
});

test('the queue pages with hidden posts first', async ({ world, author, editor, album, review }) => {
  for (const index of range(31)) await reportAsSpam(editor, await postThread(author, album, String(index)));
  await reportFromNewAccounts(world, review, 3);
  const queuedIds = (await allPages(editor, listReportedPosts)).map(({ id }) => id);
  expect([queuedIds[0], queuedIds.length, new Set(queuedIds).size]).toEqual([review.id, 32, 32]);
});

test('only an editor can moderate', async ({ author, review }) => {
  for (const route of [listReportedPosts, restorePost, removePost])
    expect(await refusal(author.call(route, { params: review }))).toBe('403 editors_only');
});
