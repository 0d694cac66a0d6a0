/** The XP ledger. Profile XP, league points and season XP are moved here and nowhere else. */
import type { XpSource } from '@runback/core/xp';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first } from '../db/query';
import { holdMoment, type Moment } from './calendar';
import { countryIn } from './country';
import { seatWaitingPlayers } from './seating';

export interface Award {
  userId: string;
  source: XpSource;
  /** What earned it, such as an album's id. A cause pays a listener once, ever. */
  cause: string;
  amount: number;
}

export type PaidAward = Award & Moment & { id: number };

/** Pays an award, or gives null if its cause has paid before. The caller holds the listener's lock. */
export async function awardXp(tx: Db, award: Award, now: Date): Promise<PaidAward | null> {
  const moment = await holdMoment(tx, now);
  const addToTotal = sql`xp = total.xp + excluded.xp, award_id = excluded.award_id,
    reached_at = greatest(total.reached_at, excluded.reached_at)`;
  const member = await first<{ award_id: number; seat: number | null }>(
    tx,
    sql`with award as (
        insert into xp_awards (user_id, source, cause, amount, at)
        values (${award.userId}, ${award.source}, ${award.cause}, ${award.amount}, ${moment.at})
        on conflict do nothing returning *
      ), player as (
        update users set xp = xp + amount from award where users.id = user_id
        returning ${countryIn(moment.season)} as country
      ), season as (
        insert into season_players as total (season, user_id, country, xp, reached_at, award_id)
        select ${moment.season.number}, user_id, country, amount, at, id from award, player
        on conflict (user_id, season) do update set ${addToTotal}
      )
      insert into league_members as total (week_start, user_id, first_award_id, xp, reached_at, award_id)
      select ${moment.week}, user_id, id, amount, at, id from award
      on conflict (user_id, week_start) do update set ${addToTotal}
      returning award_id, seat`,
  );
  if (!member) return null;
  if (member.seat === null && moment.isLastWeekSettled) await seatWaitingPlayers(tx, moment.week);
  return { ...award, ...moment, id: member.award_id };
}
