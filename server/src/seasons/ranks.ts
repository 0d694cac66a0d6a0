/** The order of every table, and exact ranks in it. */
import type { RankMoves } from '@runback/core/api/ratings';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { one, type Sql } from '../db/query';
import { jsonRow } from '../db/shapes';
import type { PaidAward } from './awards';
import { groupOf } from './seating';

export const WORLD = 'world';

/** Ascending, this puts the most XP first, and among equals whoever reached it first. */
export function rankKey(alias: string): Sql {
  const row = sql.id(alias);
  return sql`-${row}.xp, ${row}.reached_at, ${row}.award_id`;
}

/** A season's players in the world or in one country. */
export function playersIn(season: number, scope: string): Sql {
  return sql`(select * from season_players where season = ${season} ${scope === WORLD ? sql`` : sql`and country = ${scope}`})`;
}

/** Counts the players ranked above the `season_players` row named `alias`, at the same cost for any rank. */
export function countPlayersAhead(season: number, scope: string, alias: string): Sql<number> {
  const row = sql.id(alias);
  const counted = sql`select coalesce(sum(players), 0) from season_counts where season = ${season} and scope = ${scope}`;
  return sql`((${counted} and slot = '-infinity' and xp > get_xp_bucket(${row}.xp))
    + (${counted} and slot = 'infinity' and xp > ${row}.xp and xp < get_next_bucket_start(${row}.xp))
    + (${counted} and xp = ${row}.xp and isfinite(slot) and slot < get_time_slot(${row}.reached_at))
    + (select count(*) from ${playersIn(season, scope)} tied where -tied.xp = -${row}.xp
        and tied.reached_at between get_time_slot(${row}.reached_at) and ${row}.reached_at
        and (tied.reached_at, tied.award_id) < (${row}.reached_at, ${row}.award_id)))`;
}

/** The listener's ranks before and after the award that was just paid. */
export function rankMoves(tx: Db, paid: PaidAward): Promise<RankMoves> {
  // The listener is now ahead of their own earlier place, so the count ahead of that is the earlier rank.
  const move = (table: Sql, ahead: (alias: string) => Sql): Sql =>
    jsonRow(sql`select case when earlier.xp > 0 then ${ahead('earlier')} end as "from", ${ahead('me')} + 1 as "to"
      from ${table} me left join lateral (
        select me.xp - ${paid.amount} as xp, at as reached_at, id as award_id from xp_awards
        where user_id = me.user_id and id <> ${paid.id} order by at desc, id desc limit 1
      ) earlier on true where me.user_id = ${paid.userId}`);

  const week = move(
    sql`(select * from league_members where week_start = ${paid.week} and seat is not null)`,
    (alias) =>
      sql`(select count(*) from ${groupOf('me')} other where (${rankKey('other')}) < (${rankKey(alias)}))`,
  );
  const season = move(playersIn(paid.season.number, WORLD), (alias) =>
    countPlayersAhead(paid.season.number, WORLD, alias),
  );
  return one(tx, sql`select ${week} as week, ${season} as season`);
}
