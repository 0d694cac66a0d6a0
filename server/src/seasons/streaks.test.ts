import { getMe } from '@runback/core/api/account';
import { listStreaks, recordVisit } from '@runback/core/api/seasons';
import { allPages, refusal, test } from '@runback/test/serverTest';
import { expect } from 'vitest';

const NEW_YORK = 'America/New_York';
const TOKYO = 'Asia/Tokyo';

async function visit(world, listener, time, timeZone) {
  await world.passTo(time);
  return (await listener.call(recordVisit, { body: { timeZone } })).streak;
}

test.for([
  [
    'a second visit in a day adds nothing',
    [
      ['2027-03-04T00:01-05:00', NEW_YORK],
      ['2027-03-04T23:59-05:00', NEW_YORK],
    ],
    [1, 1],
  ],
  [
    'a missed day starts again',
    [
      ['2027-03-04T09:00+09:00', TOKYO],
      ['2027-03-05T23:59+09:00', TOKYO],
      ['2027-03-07T00:00+09:00', TOKYO],
    ],
    [1, 2, 1],
  ],
  [
    'a 23-hour day is one day',
    [
      ['2027-03-13T23:59-05:00', NEW_YORK],
      ['2027-03-14T00:01-05:00', NEW_YORK],
      ['2027-03-15T00:00-04:00', NEW_YORK],
    ],
    [1, 2, 3],
  ],
  [
    'a 25-hour day is one day',
    [
      ['2027-11-07T00:01-04:00', NEW_YORK],
      ['2027-11-07T23:59-05:00', NEW_YORK],
      ['2027-11-08T23:59-05:00', NEW_YORK],
    ],
    [1, 1, 2],
  ],
  [
    'flying west neither breaks nor doubles',
    [
      ['2027-03-05T08:00+09:00', TOKYO],
      ['2027-03-04T23:00-05:00', NEW_YORK],
      ['2027-03-05T12:00-05:00', NEW_YORK],
      ['2027-03-06T12:00-05:00', NEW_YORK],
    ],
    [1, 1, 1, 2],
  ],
  [
    'landing in the west after midnight at home still counts',
    [
      ['2027-03-05T08:00+09:00', TOKYO],
      ['2027-03-06T20:00-05:00', NEW_YORK],
    ],
    [1, 2],
  ],
  [
    'flying east reaches the next day early',
    [
      ['2027-03-05T08:00-05:00', NEW_YORK],
      ['2027-03-06T11:00+09:00', TOKYO],
    ],
    [1, 2],
  ],
])('%s', async ([, visits, counts], { world }) => {
  world.clock.set(visits[0][0]);
  const me = await world.listener();
  const seen = [];
  for (const [time, zone] of visits) seen.push(await visit(world, me, time, zone));
  expect(seen).toEqual(counts);
  expect((await me.call(getMe, {})).streak).toBe(counts.at(-1));
});

test("a streak shows as 0 once its owner's next day has passed, on the leaderboard too", async ({
  world,
}) => {
  const [east, west] = [await world.listener(), await world.listener()];
  await visit(world, east, '2027-03-05T12:00Z', TOKYO);
  await visit(world, west, '2027-03-05T12:00Z', NEW_YORK);
  world.clock.set('2027-03-06T23:59+09:00');
  expect(await allPages(west, listStreaks)).toHaveLength(2);
  world.clock.set('2027-03-07T00:00+09:00');
  expect((await east.call(getMe, {})).streak).toBe(0);
  expect(await allPages(west, listStreaks)).toMatchObject([{ rank: 1, person: { id: west.id, streak: 1 } }]);
});

test('an unknown time zone is refused', async ({ world }) => {
  expect(await refusal(visit(world, await world.listener(), '2027-03-05T12:00Z', 'Mars/Olympus'))).toBe(
    '400 bad_input',
  );
});
