/** 200 players over two seasons. However the closing runs, it must agree with a plain recount. */
import { base, Faker } from '@faker-js/faker';
import { DAY_MS } from '@runback/core/calendar';
import { movableClock } from '@runback/dev/server/clock';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { wrongTotals } from '../harness/recount';
import { createWorld } from '../harness/world';
import { plainRecount } from './plainRecount';

const start = Date.parse('2027-03-01T00:00:00Z');
const DAYS = 56;

/** Stops the closing when it comes to write to `table`, cuts its connection there, and runs it again. */
async function killHalfWay(world, table) {
  await world.db.transaction().execute(async (blocker) => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(blocker);
    const isCut = expect(world.jobs.runDue()).rejects.toThrow();
    const cut = () =>
      world.query(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and wait_event = 'relation'`,
      );
    await expect.poll(cut, { timeout: 20_000, interval: 10 }).toHaveLength(1);
    await isCut;
  });
  await world.jobs.runDue();
}

const CLOSINGS = {
  'on time': ({ world }) => world.jobs.runDue(),
  twice: ({ world }) => world.jobs.runDue().then(world.jobs.runDue),
  'on two servers at once': ({ world, second }) => Promise.all([world.jobs.runDue(), second.jobs.runDue()]),
  'killed half-way': ({ world, day }) =>
    day % 7 ? world.jobs.runDue() : killHalfWay(world, day % 28 ? 'league_members' : 'season_results'),
  'three weeks late': ({ world, day }) => (day % 28 === 0 && day < DAYS ? world.jobs.runDue() : undefined),
};

async function storedResults(world) {
  const lines = async (parts, from) =>
    (await world.query(`select concat_ws(' ', user_id, ${parts}) as line from ${from}`))
      .map(({ line }) => line)
      .sort();
  const day = (column) => `${column}::date - date '2027-03-01'`;
  return {
    weekRanks: await lines(
      `${day('week_start')} + 7, tier, final_rank, next_tier`,
      'league_members where final_rank > 0',
    ),
    seasonRanks: await lines('season, rank', 'season_results'),
    crowns: await lines(`scope, ${day('since')}`, 'crowns'),
    trophies: await lines(`kind, level, case when rank > 0 then ${day('awarded_at')} end`, 'trophies'),
  };
}

test.each(Object.keys(CLOSINGS))(
  'closing %s gives the tiers, ranks, crowns and trophies of a recount',
  async (manner) => {
    const random = new Faker({ locale: base, seed: 4 });
    const world = await createWorld({ clock: movableClock('stopped', new Date(start)) });
    onTestFinished(world.close);
    const second = await world.addServer();
    const players = [];
    for (let index = 0; index < 200; index += 1)
      players.push(await world.listener({ country: ['US', 'CA', 'GB', 'NG', 'JP'][index % 5] }));

    // The last day is the first of season 3, so that there are crowns to compare at the end.
    for (let day = 0; day <= DAYS; day += 1) {
      world.clock.set(new Date(start + day * DAY_MS));
      if (day > 0) await CLOSINGS[manner]({ world, second, day });
      for (let award = 0; award < 45; award += 1) {
        await world.award(
          players[Math.floor(200 * random.number.float() ** 1.5)],
          random.helpers.arrayElement([5, 10, 10, 20]),
        );
        world.clock.advance(random.helpers.arrayElement([0, 1_800_000]));
      }
    }
    await world.passTo(new Date(start + (DAYS + 21) * DAY_MS));

    const ledger = await world.query('select user_id as user, amount, at from xp_awards order by at, id');
    const countryOf = Object.fromEntries(
      (await world.query('select id, country from users')).map(Object.values),
    );
    const expected = plainRecount({ ledger, countryOf, start, days: DAYS + 21 });
    expect(expected.trophies.join()).toContain('league diamond');
    expect(await storedResults(world)).toEqual(expected);
    expect(await wrongTotals(world.db)).toEqual([]);
    expect(await world.query(`select count(*) from notifications where kind like 'league%'`)).toEqual([
      { count: expected.weekRanks.length },
    ]);
  },
);
