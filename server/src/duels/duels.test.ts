import { getMe } from '@runback/core/api/account';
import { getInbox, listNotifications } from '@runback/core/api/activity';
import { getAlbum } from '@runback/core/api/catalogue';
import * as api from '@runback/core/api/duels';
import { blockUser, followUser, unfollowUser } from '@runback/core/api/people';
import { deleteRating } from '@runback/core/api/ratings';
import { getCabinet, getWeek } from '@runback/core/api/seasons';
import { importSheet, saveReadyDrafts } from '@runback/core/api/sheets';
import { HOUR_MS } from '@runback/core/calendar';
import { wrongTotals } from '@runback/test/recount';
import { allPages, refusal, test as serverTest } from '@runback/test/serverTest';
import { makeFriends, rate, through } from '@runback/test/world';
import { describe, expect } from 'vitest';

const test = serverTest.extend({
  ann: async ({ world }, provide) => provide(await world.listener()),
  bob: async ({ world, ann }, provide) => {
    const bob = await world.listener();
    await makeFriends(ann, bob);
    await provide(bob);
  },
  album: async ({ world }, provide) => {
    const album = await world.album({ title: 'Arena' });
    for (const score of [8, 8.1, 8.1]) await rate(await world.listener(), album, score);
    await provide(album);
  },
});

const challenge = (from, to, album) =>
  from.call(api.createDuel, { body: { opponentId: to.id, albumId: album?.id } });
const move =
  (route) =>
  (player, { id }) =>
    player.call(route, { params: { id } });
const [read, accept, decline, lockIn] = [api.getDuel, api.acceptDuel, api.declineDuel, api.lockInDuel].map(
  move,
);
const start = async (from, to, album) => accept(to, await challenge(from, to, album));
const xp = async (player) => (await player.call(getMe, {})).xp;
const notices = async (player) =>
  (await allPages(player, listNotifications))
    .map(({ kind }) => kind)
    .filter((kind) => !/follow|rown/.test(kind));

describe('settling', () => {
  test('the second lock-in settles against the unrounded mean of the others, and a win pays 20 XP', async ({
    ann,
    bob,
    album,
  }) => {
    const duel = await start(ann, bob, album);
    expect((await rate(ann, album, 7.8)).lockedDuelIds).toEqual([duel.id]);
    expect(await read(bob, duel)).toMatchObject({
      state: 'active',
      isMyMove: true,
      rivalLockedIn: true,
      result: null,
      tracks: [],
    });
    await rate(bob, album, [8.4, 8.4, 8.4, null]);

    const result = await read(ann, duel);
    expect(result).toMatchObject({
      state: 'done',
      winnerId: ann.id,
      outcome: 'won',
      result: { rivalScore: 8.4, target: { total: 24.2, count: 3 } },
      rivalry: { form: ['won'] },
    });
    expect(result.tracks.at(-1)).toMatchObject({ mine: 7.8, theirs: null });
    expect([await xp(ann), await xp(bob), (await ann.call(getWeek, {})).xp]).toEqual([30, 10, 30]);
    expect((await bob.call(getCabinet, { params: ann })).badges.duelWins).toBe(1);
    expect([await notices(ann), await notices(bob)]).toEqual([
      ['duelSettled', 'duelAccepted'],
      ['duelSettled', 'rivalLockedIn', 'challenged'],
    ]);
  });

  test('equal distance is a draw, as is an album that no one else has rated, and neither pays', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    const unrated = await world.album();
    expect(
      (await ann.call(api.previewDuel, { params: unrated, query: { opponentId: bob.id } })).otherRatings,
    ).toBe(0);
    for (const [chosen, bobScore] of [
      [album, 7],
      [unrated, 2],
    ]) {
      const duel = await start(ann, bob, chosen);
      await Promise.all([rate(ann, chosen, 7), rate(bob, chosen, bobScore)]);
      expect(await read(ann, duel)).toMatchObject({ state: 'done', winnerId: null, outcome: 'drawn' });
    }
    expect([await xp(ann), await xp(bob)]).toEqual([20, 20]);
  });

  test('later edits and deletions leave the entry alone, and the target is frozen', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    const duel = await start(ann, bob, album);
    await rate(ann, album, 3);
    await rate(ann, album, 8.1);
    await ann.call(deleteRating, { params: album });
    await rate(bob, album, 6);
    await rate(await world.listener(), album, 0);
    expect(await read(ann, duel)).toMatchObject({
      myScore: 3,
      winnerId: bob.id,
      result: { target: { total: 24.2, count: 3 } },
    });
  });

  test('a rating from before acceptance is no entry until it is locked in', async ({ ann, bob, album }) => {
    const duel = await challenge(ann, bob, album);
    await rate(ann, album, 8.4);
    expect(await ann.call(api.previewDuel, { params: album, query: { opponentId: bob.id } })).toMatchObject({
      iHaveRated: true,
      rivalHasRated: false,
      otherRatings: 3,
    });
    await accept(bob, duel);
    expect(await read(ann, duel)).toMatchObject({ myScore: null, savedScore: 8.4 });
    expect((await lockIn(ann, duel)).myScore).toBe(8.4);
    expect([await refusal(lockIn(ann, duel)), await refusal(lockIn(bob, duel))]).toEqual([
      '409 already_locked_in',
      '409 not_rated',
    ]);
  });

  test('one Save locks all of my duels on the album, and a bulk Save locks none', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    const cat = await world.listener();
    await makeFriends(ann, cat);
    const duels = [await start(ann, bob, album), await start(cat, ann, album)];
    await ann.call(importSheet, { body: Buffer.from('Album,1,2,3,4\nArena,5,5,5,5') });
    expect(await ann.call(saveReadyDrafts, { body: { albumIds: [album.id] } })).toMatchObject([
      { outcome: 'in_duel' },
    ]);
    expect(new Set((await rate(ann, album, 8)).lockedDuelIds)).toEqual(new Set(duels.map(({ id }) => id)));
  });

  test('a duel belongs to the season in which it settles, and records show the modes apart', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    await world.passTo('2027-03-28T12:00:00Z');
    await start(ann, bob);
    await rate(ann, album, 8);
    await world.passTo('2027-03-29T01:00:00Z');
    await rate(bob, album, 5);
    const { records } = await ann.call(api.listDuels, { query: {} });
    expect(records).toMatchObject({ all: { won: 1 }, blind: { won: 1 }, open: { won: 0 } });
    expect(await allPages(bob, api.getDuelTable)).toMatchObject([
      { person: { id: ann.id }, season: records, rivalry: { records: { all: { lost: 1 } }, form: ['lost'] } },
      { person: { id: bob.id }, season: { all: { lost: 1 } } },
    ]);
  });

  test('with both locking in at the same instant on two servers, each of 200 duels settles and pays once', async ({
    world,
    ann,
    bob,
  }) => {
    const judge = await world.listener();
    const bobElsewhere = through(await world.addServer(), bob);
    await world.query('update users set is_pro = true');
    for (let round = 0; round < 200; round += 1) {
      const album = await world.album({ tracks: 1 });
      await Promise.all([rate(judge, album, round % 2 ? 9 : 5), start(ann, bob, album)]);
      await Promise.all([rate(ann, album, 8), rate(bobElsewhere, album, 6)]);
    }
    expect(await world.query('select state, target_count, count(*) from duels group by 1, 2')).toEqual([
      { state: 'done', target_count: 1, count: 200 },
    ]);
    expect([await xp(ann), await xp(bob)]).toEqual([4000, 4000]);
    expect((await ann.call(api.getRivalry, { params: bob })).records.all).toEqual({
      won: 100,
      drawn: 0,
      lost: 100,
    });
    expect(new Set((await allPages(ann, api.listDuels)).map(({ id }) => id)).size).toBe(200);
    expect(await wrongTotals(world.db)).toEqual([]);
  });
});

describe('the album', () => {
  test('of a blind duel is drawn at acceptance: released, rated by others, and new to both', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    const cat = await world.listener({ isPro: true });
    await makeFriends(bob, cat);
    const [ratedByAnn, inBobsDuel, vault] = [
      await world.album(),
      await world.album(),
      await world.album({ status: 'vault' }),
      await world.album(),
    ];
    for (const each of [ratedByAnn, inBobsDuel, vault]) await rate(cat, each, 7);
    await rate(ann, ratedByAnn, 7);
    await challenge(cat, bob, inBobsDuel);

    const duel = await challenge(ann, bob);
    expect(duel).toMatchObject({ state: 'pending', mode: 'blind', album: null });
    expect((await accept(bob, duel)).album.id).toBe(album.id);
    expect(await refusal(challenge(ann, bob))).toBe('409 no_blind_album');
  });

  test('of an open-book duel is released, or from the vault when both are Pro', async ({
    world,
    ann,
    bob,
  }) => {
    const vault = await world.album({ status: 'vault' });
    expect(await refusal(challenge(ann, bob, await world.album({ status: 'announced' })))).toBe(
      '409 not_released',
    );
    expect(await refusal(challenge(ann, bob, vault))).toBe('403 pro_required');
    await world.query('update users set is_pro = true where id = $1', ann.id);
    expect(await refusal(challenge(ann, bob, vault))).toBe('409 rival_not_pro');
    await world.query('update users set is_pro = true');
    expect((await start(ann, bob, vault)).state).toBe('active');
  });

  test('has one pending, active or done duel for a pair, and is free again after a decline', async ({
    ann,
    bob,
    album,
  }) => {
    expect(await decline(bob, await challenge(ann, bob, album))).toMatchObject({
      state: 'declined',
      ending: 'declined',
    });
    expect(await decline(ann, await challenge(ann, bob, album))).toMatchObject({
      state: 'declined',
      ending: 'withdrawn',
    });
    const duel = await challenge(ann, bob, album);
    for (const step of [
      () => undefined,
      () => accept(bob, duel),
      () => Promise.all([rate(ann, album, 7), rate(bob, album, 8)]),
    ]) {
      await step();
      expect(await refusal(challenge(bob, ann, album))).toBe('409 already_duelled');
    }
  });

  test('needs quota on creating and accepting; none is reserved, and a refused Save locks nothing', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    await world.leaveQuota(bob, 0);
    const duel = await challenge(ann, bob, album);
    for (const attempt of [challenge(bob, ann), accept(bob, duel)].map(refusal))
      expect(await attempt).toBe('409 quota_exceeded');
    await world.leaveQuota(bob, 1);
    await accept(bob, duel);
    await rate(bob, await world.album(), 5);
    expect(await refusal(rate(bob, album, 8))).toBe('409 quota_exceeded');
    expect(await read(bob, duel)).toMatchObject({ state: 'active', myScore: null });
  });
});

describe('endings', () => {
  test('a duel expires 72 hours after creation, whether or not a job has run', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    await rate(bob, album, 8);
    const [active, pending] = [
      await challenge(ann, bob, album),
      await challenge(ann, bob, await world.album()),
    ];
    world.clock.advance(72 * HOUR_MS - 1);
    await accept(bob, active);
    await rate(ann, album, 5);
    world.clock.advance(1);

    expect((await bob.call(getAlbum, { params: album })).community).not.toBeNull();
    expect((await bob.call(getInbox, {})).duelMoves).toBe(0);
    expect((await rate(bob, album, 8)).lockedDuelIds).toEqual([]);
    expect([await refusal(lockIn(bob, active)), await refusal(accept(bob, pending))]).toEqual(
      Array(2).fill('409 duel_expired'),
    );
    expect(await read(ann, active)).toMatchObject({ state: 'expired', winnerId: null, result: null });
    expect((await challenge(ann, bob, album)).state).toBe('pending');
  });

  test('whoever has the move is reminded once, with 12 hours left', async ({ world, ann, bob, album }) => {
    await start(ann, bob, album);
    await rate(ann, album, 8);
    for (const [hours, reminders] of [
      [59, 0],
      [1, 1],
      [1, 1],
    ]) {
      world.clock.advance(hours * HOUR_MS);
      await world.jobs.runDue();
      expect((await notices(bob)).filter((kind) => kind === 'duelClosing')).toHaveLength(reminders);
    }
    expect(await notices(ann)).not.toContain('duelClosing');
  });

  test('unfollowing changes nothing, and a block expires pending and active duels', async ({
    world,
    ann,
    bob,
    album,
  }) => {
    const duels = [await start(ann, bob, album), await challenge(ann, bob, await world.album())];
    const states = () => Promise.all(duels.map(async (duel) => (await read(ann, duel)).state));
    await bob.call(unfollowUser, { params: ann });
    expect(await states()).toEqual(['active', 'pending']);
    await bob.call(blockUser, { params: ann });
    expect(await states()).toEqual(['expired', 'expired']);
  });
});

test('every wrong move gets a clear refusal', async ({ world, ann, bob, album }) => {
  const stranger = await world.listener();
  await ann.call(followUser, { params: stranger });
  expect(await refusal(challenge(ann, stranger, album))).toBe('403 not_friends');
  expect(await refusal(challenge(ann, ann, album))).toBe('400 yourself');
  expect(await refusal(challenge(ann, album, album))).toBe('404 not_found');
  expect(await refusal(challenge(ann, bob, bob))).toBe('404 not_found');

  const duel = await challenge(ann, bob, album);
  for (const attempt of [read, accept, decline, lockIn])
    expect(await refusal(attempt(stranger, duel))).toBe('404 not_found');
  expect(await refusal(accept(ann, duel))).toBe('403 own_challenge');
  expect(await refusal(lockIn(ann, duel))).toBe('409 duel_pending');
  await accept(bob, duel);
  for (const attempt of [accept, decline]) expect(await refusal(attempt(bob, duel))).toBe('409 duel_active');
});
