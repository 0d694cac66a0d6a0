/** Ranks every group of a week, moves the tiers and hands out trophies. */
import { GROUP_SIZE, leagueTrophy, tierAfter, tierMove, TIERS } from '@runback/core/league';
import { sql } from 'kysely';
import { range } from 'lodash-es';
import { notifyFrom } from '../../activity/notify';
import type { Db } from '../../db/connect';
import { rankKey } from '../ranks';

const NOTICES = { up: 'leagueUp', stay: 'leagueStay', down: 'leagueDown' } as const;

/** The rules' answer for every tier, group size and rank, so that SQL can look it up. */
const OUTCOMES = JSON.stringify(
  Object.fromEntries(
    TIERS.map((tier) => [
      tier,
      range(GROUP_SIZE + 1).map((players) =>
        range(players + 1).map((rank) => ({
          next: tierAfter(tier, rank, players),
          trophy: leagueTrophy(tier, rank),
        })),
      ),
    ]),
  ),
);

const NOTICE_BY_MOVE = JSON.stringify(
  Object.fromEntries(
    TIERS.flatMap((from) => TIERS.map((to) => [`${from} ${to}`, NOTICES[tierMove(from, to)]])),
  ),
);

export async function closeWeek(tx: Db, week: Date, closedAt: Date): Promise<void> {
  await sql`with ranked as (
      select ctid as place, tier, row_number() over (in_group order by ${rankKey('member')})::int as rank,
        count(*) over in_group::int as players
      from league_members member where week_start = ${week}
      window in_group as (partition by tier, seat / ${sql.lit(GROUP_SIZE)})
    ), judged as (
      select place, rank, ${OUTCOMES}::jsonb #> array[tier::text, players::text, rank::text] as outcome from ranked
    ), closed as (
      update league_members set final_rank = rank, next_tier = (outcome ->> 'next')::tier
      from judged where ctid = place
      returning user_id, tier, rank, (outcome ->> 'trophy')::metal as level
    )
    insert into trophies (user_id, kind, cause, level, tier, rank, awarded_at)
    select user_id, 'league', ${week.toISOString().slice(0, 10)}, level, tier, rank, ${closedAt}
    from closed where level is not null and user_id is not null
  `.execute(tx);

  await notifyFrom(
    tx,
    sql`select user_id, ${NOTICE_BY_MOVE}::jsonb ->> (tier || ' ' || next_tier), null::uuid, null::uuid, '/leagues/week',
        jsonb_build_object('rank', final_rank, 'tier', next_tier)
      from league_members where week_start = ${week} order by user_id`,
    closedAt,
  );
}
