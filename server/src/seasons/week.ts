/** My league group this week, and the results I have yet to see. */
import type { Week } from '@runback/core/api/seasons';
import { later, WEEK_MS, weekStart } from '@runback/core/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { one } from '../db/query';
import { jsonList, jsonRow, personJson } from '../db/shapes';
import type { Viewer } from '../http/router';
import { rankKey } from './ranks';
import { currentTier, groupOf } from './seating';

export async function readWeek(db: Db, { id, now }: Viewer): Promise<Week> {
  const week = weekStart(now);
  const table = sql`select row_number() over (order by ${rankKey('member')}) as rank,
      ${personJson('member.user_id', now)} as person, xp
    from ${groupOf('me')} member order by rank`;
  const unseenResult = sql`select week_start as "weekStart", tier, next_tier as "nextTier", final_rank as rank, xp from (
      select * from league_members where user_id = ${id} and final_rank is not null order by week_start desc limit 1
    ) latest where not is_seen`;

  const row = await one<Omit<Week, 'closesAt'>>(
    db,
    sql`select coalesce(me.tier, ${currentTier(sql`${id}`)}) as tier, coalesce(me.xp, 0) as xp,
        ${jsonList(table)} as table, ${jsonRow(unseenResult)} as "unseenResult",
        (select max(season) from season_results where user_id = ${id} and not is_seen) as "unseenSeason"
      from (select) always left join league_members me on me.user_id = ${id} and me.week_start = ${week}`,
  );
  return { ...row, closesAt: later(week, WEEK_MS).toISOString() };
}

export async function markSeen(
  db: Db,
  viewer: Viewer,
  seen: { weekStart?: string; season?: number },
): Promise<void> {
  await sql`with weeks as (
      update league_members set is_seen = true where user_id = ${viewer.id} and not is_seen
        and final_rank is not null and week_start <= ${new Date(seen.weekStart ?? 0)}
    )
    update season_results set is_seen = true where user_id = ${viewer.id} and not is_seen and season <= ${seen.season ?? 0}
  `.execute(db);
}
