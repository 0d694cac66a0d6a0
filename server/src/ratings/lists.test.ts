import { listFeed } from '@runback/core/api/activity';
import { getAlbum } from '@runback/core/api/catalogue';
import { followUser } from '@runback/core/api/people';
import { getRatingBesideMine, listComparison, listRatings, saveRating } from '@runback/core/api/ratings';
import { allPages, test } from '@runback/test/serverTest';
import { rate } from '@runback/test/world';
import { expect } from 'vitest';

const titles = (items) => items.map(({ album }) => album.title);

test('my ratings sort, search and filter', async ({ world }) => {
  const me = await world.listener();
  for (const [title, date, score] of [
    ['Old Gold', '1994', 9.5],
    ['New Low', '2026-02-01', 0],
    ['Middle', '2010-05', 7],
  ]) {
    world.clock.advance(1000);
    await rate(me, await world.album({ title, date }), score);
  }
  const list = async (query) => titles(await allPages(me, listRatings, { params: me, query }));
  expect(await list({ sort: 'date' })).toEqual(['Middle', 'New Low', 'Old Gold']);
  expect(await list({ sort: 'score' })).toEqual(['Old Gold', 'Middle', 'New Low']);
  expect(await list({ sort: 'year' })).toEqual(['New Low', 'Middle', 'Old Gold']);
  expect(await list({ only: 'classics' })).toEqual(['Old Gold']);
  expect(await list({ q: 'MIDD' })).toEqual(['Middle']);
});

test('paging gives each rating once, however many are level', async ({ world }) => {
  const [me, friend] = [await world.listener({ isPro: true }), await world.listener({ isPro: true })];
  await me.call(followUser, { params: friend });
  for (let count = 0; count < 65; count += 1) {
    const album = await world.album({ tracks: 1 });
    await Promise.all([rate(me, album, 7), rate(friend, album, 8)]);
  }
  const lists = [
    ...['date', 'score', 'year'].map((sort) => allPages(me, listRatings, { params: me, query: { sort } })),
    allPages(me, listComparison),
    allPages(me, listFeed),
  ];
  for (const list of await Promise.all(lists))
    expect([list.length, new Set(titles(list)).size]).toEqual([65, 65]);
});

test('the comparison puts the widest gap first, and leaves out albums that only I have rated', async ({
  world,
}) => {
  const [me, other] = [await world.listener(), await world.listener()];
  for (const [title, mine, theirs] of [
    ['Close', 8, 7.6],
    ['Hated', 2, 9],
    ['Loved', 10, 6],
    ['Alone', 5],
  ]) {
    const album = await world.album({ title });
    await rate(me, album, mine);
    if (theirs) await rate(other, album, theirs);
  }
  const list = async (side) => titles(await allPages(me, listComparison, { query: { side } }));
  expect(await list('all')).toEqual(['Hated', 'Loved', 'Close']);
  expect(await list('higher')).toEqual(['Loved', 'Close']);
  expect(await list('lower')).toEqual(['Hated']);
});

test("a followed listener's rating shows on the album and opens beside mine, without their notes", async ({
  world,
}) => {
  const [me, friend, stranger] = [await world.listener(), await world.listener(), await world.listener()];
  const album = await world.album({ tracks: 2 });
  await me.call(followUser, { params: friend });
  await Promise.all([rate(me, album, [null, 0]), rate(stranger, album, 3)]);
  await friend.call(saveRating, {
    params: album,
    body: { tracks: album.trackIds.map((trackId) => ({ trackId, value: 6, note: 'private' })) },
  });

  const page = await me.call(getAlbum, { params: album });
  expect(page.followed).toMatchObject([{ person: { id: friend.id }, score: 6 }]);
  const beside = await me.call(getRatingBesideMine, { params: { id: friend.id, albumId: album.id } });
  expect(beside).toMatchObject({
    score: 6,
    myScore: 0,
    tracks: [
      { mine: null, theirs: 6 },
      { mine: 0, theirs: 6 },
    ],
  });
  expect(JSON.stringify([page, beside])).not.toContain('private');
});
