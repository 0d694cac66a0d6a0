import { randomUUID } from 'node:crypto';
import { getMe } from '@runback/core/api/account';
import { syncDrafts } from '@runback/core/api/drafts';
import { acceptDuel, createDuel, getDuel } from '@runback/core/api/duels';
import { blockUser } from '@runback/core/api/people';
import { getRatingBesideMine, listRatings } from '@runback/core/api/ratings';
import { saveReadyDrafts } from '@runback/core/api/sheets';
import { wrongTotals } from '@runback/test/recount';
import { refusal, test } from '@runback/test/serverTest';
import { makeFriends, rate } from '@runback/test/world';
import { expect } from 'vitest';
import { readAlbum } from '../catalogue/albumPage';

async function startDuel(world, user, album) {
  const rival = await world.listener();
  await makeFriends(user, rival);
  const params = await user.call(createDuel, { body: { opponentId: rival.id, albumId: album.id } });
  await rival.call(acceptDuel, { params });
  return { rival, params };
}

test("saving again after a track was retired keeps that track's statistics", async ({ world }) => {
  const user = await world.listener();
  const album = await world.album({ tracks: 2 });
  await rate(user, album, [6, 8]);
  await world.query('update tracks set is_retired = true where id = $1', album.trackIds.pop());
  await rate(user, album, [7]);

  expect(await wrongTotals(world.db)).toEqual([]);
});

test('a draft rated in the app pays XP when it is saved in bulk', async ({ world }) => {
  const user = await world.listener();
  const album = await world.album({ tracks: 1 });
  const action = { kind: 'score', trackId: album.trackIds[0], value: 8 };
  await user.call(syncDrafts, {
    body: { since: 0, changes: [{ writer: randomUUID(), seq: 1, albumId: album.id, ageMs: 0, action }] },
  });
  await user.call(saveReadyDrafts, { body: { albumIds: [album.id] } });

  expect((await user.call(getMe, {})).xp).toBe(10);
});

test("a blocked user cannot read the blocker's ratings", async ({ world }) => {
  const [blocker, blocked] = [await world.listener(), await world.listener()];
  const album = await world.album();
  await rate(blocker, album, 8);
  await blocker.call(blockUser, { params: blocked });

  expect((await blocked.call(listRatings, { params: blocker, query: {} })).items).toEqual([]);
  expect(
    await refusal(blocked.call(getRatingBesideMine, { params: { id: blocker.id, albumId: album.id } })),
  ).toBe('404 not_found');
});

test('a duel that settles while another seals its album does not name its winner', async ({ world }) => {
  const user = await world.listener();
  const album = await world.album();
  await rate(await world.listener(), album, 8);
  const { rival, params } = await startDuel(world, user, album);
  await rate(user, album, 8);
  await startDuel(world, user, album);
  await rate(rival, album, 2);

  expect(await user.call(getDuel, { params })).toMatchObject({
    state: 'done',
    outcome: null,
    winnerId: null,
  });
});

test('album pages read in one batch each belong to their own viewer', async ({ world }) => {
  const [rater, sealedUser] = [await world.listener(), await world.listener()];
  const album = await world.album();
  await rate(rater, album, 8);
  await startDuel(world, sealedUser, album);
  const readAs = ({ id }, albumId) => readAlbum(world.db, { id, now: world.clock.now() }, albumId);

  expect(
    await Promise.allSettled([
      readAs(rater, randomUUID()),
      readAs(sealedUser, album.id),
      readAs(rater, album.id),
    ]),
  ).toMatchObject([
    { reason: { status: 404 } },
    { value: { community: null, myRating: null } },
    { value: { community: { score: 8 }, myRating: { score: 8 } } },
  ]);
});
