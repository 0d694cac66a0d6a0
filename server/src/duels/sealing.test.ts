import { getAlbum } from '@runback/core/api/catalogue';
import { acceptDuel, createDuel, lockInDuel } from '@runback/core/api/duels';
import { addressesOf, operationsOf } from '@runback/test/routeWalk';
import { test } from '@runback/test/serverTest';
import { makeFriends, rate } from '@runback/test/world';
import { expect } from 'vitest';

async function startDuel(me, rival, album) {
  await makeFriends(me, rival);
  return rival.call(acceptDuel, {
    params: await me.call(createDuel, { body: { opponentId: rival.id, albumId: album.id } }),
  });
}

/** What every GET route answers, for every id in the database. */
async function everythingReadable(world, { token }) {
  const tables = await world.query(`select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`);
  const rows = await world.query(
    `${tables.map(({ table_name }) => `select id from ${table_name}`).join(' union ')} order by id`,
  );
  const replies = {};
  for (const operation of (await operationsOf(world)).filter(({ method }) => method === 'GET')) {
    for (const address of addressesOf(operation, { ids: rows.map(({ id }) => id), text: 'Arena' })) {
      const response = await fetch(world.url + address, { headers: { authorization: `Bearer ${token}` } });
      expect(response.status, address).toBeLessThan(500);
      (replies[operation.path] ??= []).push(await response.text());
    }
  }
  return replies;
}

/** Moves every stored score of other people, and every stored figure made from them. */
async function shiftOthersScores(world, me, by) {
  await world.query(
    `with shifted as (update ratings set score = score + $2 where user_id <> $1 returning id),
      tracks as (update track_scores set value = value + $2 where rating_id in (table shifted)),
      history as (update score_history set score = score + $2 where rating_id in (table shifted)),
      averages as (update track_stats set total = total + $2 * count),
      entries as (update duel_players set score = score + $2,
        tracks = (select jsonb_object_agg(key, value::numeric + $2) from jsonb_each(tracks)) where user_id <> $1),
      targets as (update duels set target_total = target_total + $2)
    update album_stats set total = total + $2 * count, spread = spread[2:] || spread[1]`,
    me.id,
    by,
  );
}

test("no GET route's answer to a sealed player depends on anyone else's score for the album", async ({
  world,
}) => {
  const [me, oldRival, rival, bystander] = [
    await world.listener(),
    await world.listener(),
    await world.listener(),
    await world.listener(),
  ];
  const album = await world.album({ title: 'Arena', tracks: 2 });
  await makeFriends(me, bystander);
  await rate(bystander, album, [6.1, 6.5]);
  await startDuel(me, oldRival, album);
  await Promise.all([rate(me, album, 2), rate(oldRival, album, 7.3)]);
  const duel = await startDuel(me, rival, album);
  await rate(rival, album, 4.7);
  expect(await me.call(getAlbum, { params: album })).toMatchObject({
    community: null,
    myRating: { score: 2 },
    duels: [{ id: duel.id }],
  });

  async function routesThatNotice(shift) {
    const before = await everythingReadable(world, me);
    await shiftOthersScores(world, me, shift);
    const after = await everythingReadable(world, me);
    return Object.keys(before).filter((path) => before[path].join() !== after[path].join());
  }

  expect(await routesThatNotice(1.1)).toEqual([]);
  await me.call(lockInDuel, { params: duel });
  expect(await routesThatNotice(-1.1)).toEqual(
    expect.arrayContaining([
      '/albums/{id}',
      '/feed',
      '/duels',
      '/duels/{id}',
      '/me/comparison',
      '/users/{id}/ratings',
      '/users/{id}/ratings/{albumId}',
      '/seasons/{season}/me',
    ]),
  );
});
