import { getMe, updateMe } from '@runback/core/api/account';
import { listNotifications } from '@runback/core/api/activity';
import { deleteRating } from '@runback/core/api/ratings';
import * as api from '@runback/core/api/seasons';
import { HOUR_MS } from '@runback/core/calendar';
import { wrongTotals } from '@runback/test/recount';
import { allPages, test } from '@runback/test/serverTest';
import { makeFriends, rate } from '@runback/test/world';
import { expect } from 'vitest';

const NEXT_MONDAY = '2027-03-08T00:00:00Z';
const SEASON_END = '2027-03-29T00:00:00Z';

const week = (listener) => listener.call(api.getWeek, {});
const standings = (listener, scope, season = 'current') =>
  listener.call(api.getStandings, { params: { season }, query: { scope } });
const trophies = async (listener) => (await listener.call(api.getCabinet, { params: listener })).trophies;
const notices = async (listener) => (await allPages(listener, listNotifications)).map(({ kind }) => kind);

async function playersWith(world, amounts, options) {
  const players = [];
  for (const amount of amounts) {
    players.push(await world.listener(options));
    await world.award(players.at(-1), amount);
  }
  return players;
}

test('a Save pays 10 XP once per album and shows the change of rank, with ties to whoever came first', async ({
  world,
}) => {
  await playersWith(world, [30, 20, 15, 10]);
  const me = await world.listener();
  const album = await world.album();
  expect(await week(me)).toMatchObject({
    tier: 'Bronze',
    xp: 0,
    table: [],
    closesAt: '2027-03-08T00:00:00.000Z',
  });
  expect(await rate(me, album, 8)).toMatchObject({
    xp: 10,
    ranks: { week: { from: null, to: 5 }, season: { from: null, to: 5 } },
  });
  expect((await rate(me, await world.album(), 8)).ranks).toEqual({
    week: { from: 5, to: 3 },
    season: { from: 5, to: 3 },
  });
  await me.call(deleteRating, { params: album });
  expect(await rate(me, album, 8)).toMatchObject({ xp: 0, ranks: null });
  expect((await me.call(getMe, {})).xp).toBe(20);
});

test('a group fills to 20, and its close moves five up and five down and shows the result once', async ({
  world,
}) => {
  const players = await playersWith(world, Array(21).fill(10));
  expect([(await week(players[0])).table.length, (await week(players[20])).table.length]).toEqual([20, 1]);
  await world.passTo(NEXT_MONDAY);

  const fourth = players[3];
  const { unseenResult, tier } = await week(fourth);
  expect([tier, unseenResult]).toMatchObject(['Silver', { rank: 4, tier: 'Bronze', nextTier: 'Silver' }]);
  expect(await trophies(fourth)).toMatchObject([{ kind: 'league', level: 'bronze', tier: 'Bronze' }]);
  expect([await notices(fourth), await notices(players[5])]).toEqual([['leagueUp'], ['leagueStay']]);
  await fourth.call(api.markResultsSeen, { body: { weekStart: unseenResult.weekStart } });
  expect((await week(fourth)).unseenResult).toBeNull();

  const promoted = [...players.slice(0, 5), players[20]];
  for (const player of promoted) await world.award(player, 10);
  await world.passTo('2027-03-23T00:00:00Z');
  expect((await Promise.all(promoted.map(week))).map((each) => each.tier)).toEqual([
    ...Array(5).fill('Gold'),
    'Bronze',
  ]);
});

test('the clock decides the week, and XP earned before the close lands in the tier that it gives', async ({
  world,
}) => {
  const me = await world.listener();
  world.clock.set('2027-03-07T23:59:59Z');
  await world.award(me, 10);
  world.clock.set(NEXT_MONDAY);
  await world.award(me, 20);
  expect(await week(me)).toMatchObject({ xp: 20, table: [] });
  await world.passTo('2027-03-08T03:00:00Z');
  expect(await week(me)).toMatchObject({ tier: 'Silver', table: [{ xp: 20 }], unseenResult: { xp: 10 } });
});

test('an award from a server whose clock trails does not land in a closed week', async ({ world }) => {
  const [me] = await playersWith(world, [10]);
  await world.passTo(NEXT_MONDAY);
  world.clock.advance(-500);
  await world.award(me, 20);
  expect(await world.query('select xp from league_members order by week_start')).toEqual([
    { xp: 10 },
    { xp: 20 },
  ]);
  expect(await wrongTotals(world.db)).toEqual([]);
});

test("everyone's pinned rank is their place in the paged table, for the world and for a country", async ({
  world,
}) => {
  const players = [];
  for (let index = 0; index < 70; index += 1) {
    world.clock.advance((index % 3) * HOUR_MS);
    players.push(...(await playersWith(world, [5 + 5 * (index % 4)], { country: index % 5 ? 'US' : 'CA' })));
    if (index % 6 === 0) await world.award(players[index / 2], 5);
  }
  for (const scope of ['world', 'country']) {
    const table = await allPages(players[1], api.getStandings, {
      params: { season: 'current' },
      query: { scope },
    });
    expect(table).toHaveLength(scope === 'world' ? 70 : 56);
    for (const [index, { rank, person }] of table.entries()) {
      const { me } = await standings(
        players.find(({ id }) => id === person.id),
        scope,
      );
      expect([rank, me.rank]).toEqual([index + 1, index + 1]);
    }
  }
});

test('my row says what the next place and the next cup take, and friends have their own table', async ({
  world,
}) => {
  const players = await playersWith(world, [...Array(10).fill(100), 40, 20]);
  const me = players[11];
  expect((await standings(me, 'world')).me).toEqual({
    rank: 12,
    xp: 20,
    toNextPlace: 25,
    toNextPrize: { xp: 85, cup: 'bronze' },
  });
  await makeFriends(me, players[4]);
  expect(await standings(me, 'friends')).toMatchObject({
    items: [{ person: { id: players[4].id } }, { person: { id: me.id } }],
    me: { rank: 2, toNextPrize: null },
  });
});

test('a season ends with cups, a recap and an archive, and the next starts by itself', async ({ world }) => {
  const [me, other] = [await world.listener(), await world.listener()];
  const [loved, disputed] = [await world.album(), await world.album()];
  await rate(me, loved, 9.6);
  await rate(me, disputed, 3);
  await rate(other, disputed, 9);
  await world.passTo(SEASON_END);

  expect((await week(me)).unseenSeason).toBe(1);
  expect(await trophies(me)).toContainEqual(
    expect.objectContaining({ kind: 'season', level: 'diamond', season: 1 }),
  );
  const recap = await me.call(api.getMySeason, { params: { season: 1 } });
  expect(recap).toMatchObject({
    season: { isClosed: true },
    rank: 1,
    xp: 20,
    albumsRated: 2,
    bySource: [{ source: 'rating', xp: 20, times: 2 }],
    topAlbum: { score: 9.6 },
    boldest: { score: 3, communityScore: 6 },
  });
  expect(recap.byDay).toEqual(Array(28).fill(0).with(2, 20));
  expect(await allPages(other, api.listPastSeasons)).toMatchObject([
    { season: { number: 1 }, winner: { person: { id: me.id } }, myRank: 2 },
  ]);
  expect(await standings(me, 'world')).toMatchObject({
    season: { number: 2, isClosed: false },
    items: [],
    me: null,
  });
  expect((await standings(me, 'world', 1)).items).toHaveLength(2);
});

test('crowns pass daily, and each gives its trophy once', async ({ world }) => {
  const [king, heir] = await playersWith(world, [30, 20]);
  const [abroad] = await playersWith(world, [10], { country: 'FR' });
  const worn = () =>
    Promise.all([king, heir, abroad].map(async (each) => (await each.call(getMe, {})).crown));
  expect(await worn()).toEqual([null, null, null]);
  await world.passTo('2027-03-04T00:00:00Z');
  expect(await worn()).toEqual(['gold', null, 'silver']);
  expect((await king.call(api.getCrowns, {})).crowns).toMatchObject([
    { country: null, xp: 30, challenger: { xp: 20 } },
    { country: 'US' },
    { country: 'FR', challenger: null },
  ]);

  await world.award(heir, 20);
  await world.passTo('2027-03-05T00:00:00Z');
  expect(await worn()).toEqual([null, 'gold', 'silver']);
  expect(await notices(king)).toEqual(expect.arrayContaining(['crownWon', 'crownLost', 'countryCrownLost']));
  await world.award(king, 20);
  await world.passTo('2027-03-06T00:00:00Z');
  expect(await trophies(king)).toMatchObject([
    { kind: 'crown', times: 1 },
    { kind: 'countryCrown', country: 'US', times: 1 },
  ]);
});

test('a change of country counts from the next season', async ({ world }) => {
  const me = await world.listener({ country: 'US' });
  for (const country of ['FR', 'TV']) await me.call(updateMe, { body: { country } });
  await world.award(me, 10);
  expect(await standings(me, 'country')).toMatchObject({ country: 'US', me: { rank: 1 } });
  await world.passTo(SEASON_END);
  await world.award(me, 10);
  expect(await standings(me, 'country')).toMatchObject({ country: 'TV', me: { rank: 1 } });
});
