import { randomUUID } from 'node:crypto';
import { getMe } from '@runback/core/api/account';
import { listNotifications } from '@runback/core/api/activity';
import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { blockUser } from '@runback/core/api/people';
import * as api from '@runback/core/api/posts';
import { MIXED_TEXT, postReply, postReview, postThread, reportAsSpam } from '@runback/test/posts';
import { allPages, refusal, test as serverTest } from '@runback/test/serverTest';
import { makeFriends, rate } from '@runback/test/world';
import { range } from 'lodash-es';
import { describe, expect } from 'vitest';

const test = serverTest.extend({
  author: async ({ world }, provide) => provide(await world.listener()),
  reader: async ({ world }, provide) => provide(await world.listener()),
  album: async ({ world }, provide) => provide(await world.album()),
});

function listPosts(user, album, kind) {
  return allPages(user, api.listPosts, { params: album, query: { kind } });
}

function listReplies(user, post) {
  return allPages(user, api.listReplies, { params: post });
}

describe('reviews', () => {
  test("a review shows its author's current score", async ({ author, reader, album }) => {
    await rate(author, album, 8.4);
    await postReview(author, album);
    await rate(author, album, 0);
    expect(await listPosts(reader, album, 'review')).toMatchObject([{ author: { id: author.id }, score: 0 }]);
  });

  test('a review needs a final rating', async ({ author, album }) => {
    expect(await refusal(postReview(author, album))).toBe('409 rating_required');
  });

  test('a second review edits the first', async ({ author, album }) => {
    await rate(author, album, 8);
    const { id } = await postReview(author, album, 'First');
    await postReview(author, album, 'Second');
    expect(await listPosts(author, album, 'review')).toMatchObject([
      { id, body: 'Second', editedAt: expect.any(String) },
    ]);
  });

  test('a review pays 5 XP once, even when sent concurrently or deleted and posted again', async ({
    author,
    album,
  }) => {
    await rate(author, album, 8);
    const results = await Promise.all([postReview(author, album), postReview(author, album)]);
    await author.call(api.deletePost, { params: results[0] });
    results.push(await postReview(author, album));
    expect(results.map(({ xp }) => xp).sort()).toEqual([0, 0, 5]);
    expect((await author.call(getMe, {})).xp).toBe(15);
  });

  test("a duel seals a review's score until the reader locks in", async ({ author, reader, album }) => {
    await rate(author, album, 8.4);
    const review = await postReview(author, album);
    await makeFriends(author, reader);
    const duel = await author.call(createDuel, { body: { opponentId: reader.id, albumId: album.id } });
    await reader.call(acceptDuel, { params: duel });

    expect(await listPosts(reader, album, 'review')).toMatchObject([{ score: null }]);
    expect((await reader.call(api.getPost, { params: review })).post.score).toBeNull();
    expect((await reader.call(api.getDiscussion, { params: album })).isSealed).toBe(true);
    await rate(reader, album, 5);
    expect(await listPosts(reader, album, 'review')).toMatchObject([{ score: 8.4 }]);
  });
});

describe('input', () => {
  test('a body is returned exactly as sent, up to 2,000 code points', async ({ author, album }) => {
    for (const body of [` ${MIXED_TEXT}\n`, '🔥'.repeat(2000)]) {
      const { post } = await author.call(api.getPost, { params: await postThread(author, album, body) });
      expect(post.body).toBe(body);
    }
  });

  test('a blank, oversized or unstorable body is rejected', async ({ author, album }) => {
    for (const body of ['', ' \n', 'a'.repeat(2001), 'a\0', '\ud83d', 7])
      expect(await refusal(postThread(author, album, body))).toBe('400 bad_input');
  });

  test('an unknown id gives 404 on every route', async ({ author }) => {
    for (const route of Object.values(api).filter((value) => value.method)) {
      const input = {
        params: { id: randomUUID() },
        query: { kind: 'review' },
        body: route.body && { body: 'Text', reason: 'spam' },
      };
      expect(await refusal(author.call(route, input)), route.summary).toBe('404 not_found');
    }
  });
});

describe('replies', () => {
  test("a reply notifies the post's author, unless it is their own", async ({ author, reader, album }) => {
    const thread = await postThread(author, album);
    await postReply(author, thread);
    const reply = await postReply(reader, thread);
    expect(await allPages(author, listNotifications)).toMatchObject([
      { kind: 'replied', actor: { id: reader.id }, link: `/posts/${thread.id}?replyId=${reply.id}` },
    ]);
  });

  test("a reply to a reply joins the same thread and addresses that reply's author", async ({
    author,
    reader,
    album,
  }) => {
    const thread = await postThread(author, album);
    await postReply(author, await postReply(reader, thread));
    expect(await listReplies(author, thread)).toMatchObject([
      { recipient: null },
      { recipient: { id: reader.id } },
    ]);
    expect(await allPages(reader, listNotifications)).toMatchObject([{ kind: 'replied' }]);
  });

  test('a retried request creates one post', async ({ author, reader, album }) => {
    const [thread] = await Promise.all([postThread(author, album), postThread(author, album)]);
    await Promise.all([postReply(reader, thread), postReply(reader, thread)]);
    expect(await listPosts(author, album, 'thread')).toMatchObject([{ replyCount: 1 }]);
  });

  test('threads page newest first, and replies oldest first', async ({ author, album }) => {
    const bodies = range(32).map(String);
    let thread;
    for (const body of bodies) thread = await postThread(author, album, body);
    for (const body of bodies) await postReply(author, thread, body);
    expect((await listPosts(author, album, 'thread')).map(({ body }) => body)).toEqual(bodies.toReversed());
    expect((await listReplies(author, thread)).map(({ body }) => body)).toEqual(bodies);
  });
});

describe('blocks', () => {
  test('a block hides posts and prevents replies in both directions', async ({ author, reader, album }) => {
    const threads = [await postThread(author, album), await postThread(reader, album)];
    await reader.call(blockUser, { params: author });
    for (const [user, ownThread, otherThread] of [
      [author, ...threads],
      [reader, ...threads.toReversed()],
    ]) {
      expect(await listPosts(user, album, 'thread')).toMatchObject([ownThread]);
      expect(await refusal(user.call(api.getPost, { params: otherThread }))).toBe('404 not_found');
      expect(await refusal(postReply(user, otherThread))).toBe('404 not_found');
    }
  });

  test("a blocked author's review keeps only other people's replies", async ({ author, reader, album }) => {
    await rate(author, album, 8);
    const review = await postReview(author, album);
    const reply = await postReply(reader, await postReply(author, review));
    await reader.call(blockUser, { params: author });
    expect(await listPosts(reader, album, 'review')).toMatchObject([
      { status: 'hidden', author: null, body: null, score: null, replyCount: 1 },
    ]);
    expect(await listReplies(reader, review)).toMatchObject([{ id: reply.id, recipient: null }]);
  });
});

describe('deletion', () => {
  test("nobody can delete another person's post", async ({ author, reader, album }) => {
    const thread = await postThread(author, album);
    expect(await refusal(reader.call(api.deletePost, { params: thread }))).toBe('404 not_found');
    expect(await listPosts(reader, album, 'thread')).toMatchObject([{ status: 'published' }]);
  });

  test('deleting a reply deletes its notification and no other', async ({ author, reader, album }) => {
    const thread = await postThread(author, album);
    const keptReply = await postReply(reader, thread, 'Kept');
    await reader.call(api.deletePost, { params: await postReply(reader, thread, 'Deleted') });
    expect(await allPages(author, listNotifications)).toMatchObject([
      { link: expect.stringContaining(keptReply.id) },
    ]);
  });

  test('a deleted post remains as a tombstone until its last reply is deleted', async ({
    world,
    author,
    reader,
    album,
  }) => {
    const thread = await postThread(author, album);
    const reply = await postReply(reader, thread);
    await author.call(api.deletePost, { params: thread });
    expect(await listPosts(reader, album, 'thread')).toMatchObject([
      { status: 'deleted', author: null, body: null, replyCount: 1 },
    ]);
    await reader.call(api.deletePost, { params: reply });
    expect(await world.query('select id from posts')).toEqual([]);
  });

  test("deleting a user row removes their text and reports, and keeps other people's replies", async ({
    world,
    author,
    reader,
    album,
  }) => {
    await postReply(author, await postThread(author, album, 'Unanswered'));
    const reply = await postReply(reader, await postReply(author, await postThread(author, album)), 'Kept');
    await reportAsSpam(author, reply);

    await world.query('delete from users where id = $1', author.id);

    expect(
      await world.query('select kind, user_id, recipient_id, body from posts order by sequence_number'),
    ).toEqual([
      { kind: 'thread', user_id: null, recipient_id: null, body: null },
      { kind: 'reply', user_id: reader.id, recipient_id: null, body: 'Kept' },
    ]);
    expect(await world.query('select * from post_reports')).toEqual([]);
  });
});
