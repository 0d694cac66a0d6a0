import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { blockUser } from '@runback/core/api/people';
import { getTaste } from '@runback/core/api/taste';
import { test } from '@runback/test/serverTest';
import { makeFriends, rate } from '@runback/test/world';
import { expect } from 'vitest';

const EMPTY_TASTE = {
  ratingCount: 0,
  classicCount: 0,
  averageScore: null,
  communityGap: null,
  spread: Array(10).fill(0),
  topAlbums: [],
  topArtists: [],
  decades: [],
  history: [],
  rescoredAlbums: [],
};

test('the figures match a worked example', async ({ world }) => {
  const user = await world.listener();
  await rate(user, await world.album({ title: 'Best', artists: ['Ana'], date: '1999-12-31' }), 10);
  await rate(user, await world.album({ title: 'Joint', artists: ['Ana', 'Ben'], date: '1990' }), 9.5);
  await rate(user, await world.album({ title: 'Worst', artists: ['Ben'], date: '2000-01' }), 0);

  expect(await user.call(getTaste, { params: user })).toMatchObject({
    ratingCount: 3,
    classicCount: 2,
    averageScore: 6.5,
    communityGap: null,
    spread: [1, 0, 0, 0, 0, 0, 0, 0, 0, 2],
    topAlbums: ['Best', 'Joint', 'Worst'].map((title) => ({ album: { title } })),
    topArtists: [
      { artist: { name: 'Ana' }, ratingCount: 2, averageScore: 9.8 },
      { artist: { name: 'Ben' }, ratingCount: 2, averageScore: 4.8 },
    ],
    decades: [
      { decade: 1990, ratingCount: 2, averageScore: 9.8 },
      { decade: 2000, ratingCount: 1, averageScore: 0 },
    ],
    history: [{ score: 10 }, { score: 9.5 }, { score: 0 }],
  });
});

test("the community gap compares with other people's ratings only", async ({ world }) => {
  const [user, album] = [await world.listener(), await world.album()];
  await rate(user, album, 6);
  await rate(await world.listener(), album, 8);
  await rate(await world.listener(), album, 9);
  await rate(user, await world.album(), 10);
  expect((await user.call(getTaste, { params: user })).communityGap).toBe(-2.5);
});

test('only an album whose score changed has its own history', async ({ world }) => {
  const [user, album] = [await world.listener(), await world.album()];
  for (const score of [6, 8.5, 7]) await rate(user, album, score);
  await rate(user, await world.album(), 9);
  expect((await user.call(getTaste, { params: user })).rescoredAlbums).toMatchObject([
    { album: { id: album.id }, score: 7, history: [{ score: 6 }, { score: 8.5 }, { score: 7 }] },
  ]);
});

test("a sealed album is left out of another user's figures", async ({ world }) => {
  const [user, rival, album] = [await world.listener(), await world.listener(), await world.album()];
  await rate(rival, album, 6);
  await rate(rival, album, 9.6);
  await makeFriends(user, rival);
  const duel = await rival.call(createDuel, { body: { opponentId: user.id, albumId: album.id } });
  await user.call(acceptDuel, { params: duel });
  expect(await user.call(getTaste, { params: rival })).toEqual(EMPTY_TASTE);
});

test('a block hides the figures in both directions', async ({ world }) => {
  const [user, other, album] = [await world.listener(), await world.listener(), await world.album()];
  await Promise.all([rate(user, album, 8), rate(other, album, 7)]);
  await user.call(blockUser, { params: other });
  expect(await user.call(getTaste, { params: other })).toEqual(EMPTY_TASTE);
  expect(await other.call(getTaste, { params: user })).toEqual(EMPTY_TASTE);
});
