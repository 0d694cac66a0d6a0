/** A season's table for the world, my country or my friends. */
import type { Reply } from '@runback/core/api/route';
import type { getStandings, MyStanding, Season, Standing, StandingsScope } from '@runback/core/api/seasons';
import { count } from '@runback/core/api/shapes';
import type { SeasonSpan } from '@runback/core/calendar';
import { nextPrize, SEASON_PRIZES, xpToPass } from '@runback/core/season';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { one, type Sql } from '../db/query';
import { jsonList, jsonRow, personJson } from '../db/shapes';
import { cursorTime, pageLimit, readCursor, toPage } from '../http/paging';
import type { Viewer } from '../http/router';
import { countryIn } from './country';
import { countPlayersAhead, playersIn, rankKey, WORLD } from './ranks';
import { seasonJson } from './seasonJson';

const LAST_PRIZE_RANK = Math.max(...SEASON_PRIZES.map(({ to }) => to));
const rankAndKey = z.tuple([count, z.int32(), cursorTime, count]);

interface MyRow {
  rank: number;
  xp: number;
  xpAhead: number | null;
  /** The XP of each prize place in order. Prizes go by the world table alone. */
  prizeXp: number[];
}

interface Found {
  season: Season;
  country: string | null;
  rows: (Omit<Standing, 'rank'> & { key: unknown[] })[];
  me: MyRow | null;
}

function myCountry(viewer: Viewer, season: SeasonSpan): Sql {
  return sql`coalesce((select country from season_players where user_id = ${viewer.id} and season = ${season.number}),
    (select ${countryIn(season)} from users where id = ${viewer.id})) as country`;
}

/** The players of a scope, and how many of them are ahead of the row `me`. */
async function fieldOf(
  db: Db,
  viewer: Viewer,
  season: SeasonSpan,
  scope: StandingsScope,
): Promise<{ players: Sql; ahead: Sql }> {
  if (scope === 'friends') {
    // `offset 0` has the few friends fetched first, where the planner might walk the whole table in order.
    const players = sql`(select * from season_players where season = ${season.number}
      and user_id = any(array(select friend_id from friends where user_id = ${viewer.id}) || ${viewer.id}::uuid) offset 0)`;
    return {
      players,
      ahead: sql`(select count(*) from ${players} other where (${rankKey('other')}) < (${rankKey('me')}))`,
    };
  }
  const area =
    scope === 'world'
      ? WORLD
      : ((await one<Pick<Found, 'country'>>(db, sql`select ${myCountry(viewer, season)}`)).country ?? '');
  return { players: playersIn(season.number, area), ahead: countPlayersAhead(season.number, area, 'me') };
}

function toMyStanding({ rank, xp, xpAhead, prizeXp }: MyRow): MyStanding {
  const prize = nextPrize(rank);
  const xpAtPrize = prize && prizeXp[prize.to - 1];
  return {
    rank,
    xp,
    toNextPlace: xpAhead === null ? null : xpToPass(xp, xpAhead),
    toNextPrize: prize && xpAtPrize ? { xp: xpToPass(xp, xpAtPrize), cup: prize.cup } : null,
  };
}

export async function readStandings(
  db: Db,
  viewer: Viewer,
  season: SeasonSpan,
  scope: StandingsScope,
  cursor?: string,
): Promise<Reply<typeof getStandings>> {
  const [ranksSent = 0, ...lastKey] = readCursor(rankAndKey, cursor) ?? [];
  const { players, ahead } = await fieldOf(db, viewer, season, scope);

  const rows = sql`select ${personJson('player.user_id', viewer.now)} as person, xp, json_build_array(${rankKey('player')}) as key
    from ${players} player ${cursor ? sql`where (${rankKey('player')}) > (${sql.join(lastKey)})` : sql``}
    order by ${rankKey('player')} ${pageLimit}`;
  const me = sql`select ${ahead} + 1 as rank, xp,
      (select xp from ${players} other where (${rankKey('other')}) < (${rankKey('me')})
        order by -xp desc, reached_at desc, award_id desc limit 1) as "xpAhead",
      array(select xp from ${players} top order by ${rankKey('top')}
        limit ${sql.lit(scope === 'world' ? LAST_PRIZE_RANK : 0)}) as "prizeXp"
    from ${players} me where user_id = ${viewer.id}`;

  const found = await one<Found>(
    db,
    sql`select ${seasonJson(season)} as season, ${myCountry(viewer, season)}, ${jsonList(rows)} as rows,
      ${cursor ? sql`null` : jsonRow(me)} as me`,
  );
  const ranked = found.rows.map(({ person, xp, key }, index) => {
    const rank = ranksSent + index + 1;
    return { rank, person, xp, cursor: [rank, ...key] };
  });
  return {
    ...toPage<Standing>(ranked),
    season: found.season,
    country: found.country,
    me: found.me && toMyStanding(found.me),
  };
}
