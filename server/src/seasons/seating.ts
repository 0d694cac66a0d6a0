/** Puts players into the week's groups. */
import { GROUP_SIZE, type Tier } from '@runback/core/league';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { takeLock } from '../db/locks';
import type { Sql } from '../db/query';

/** A tier is read from the last closed week. Closing one then locks no user, and so holds up no Save. */
export function currentTier(userId: Sql): Sql<Tier> {
  return sql`coalesce((select past.next_tier from league_members past
    where past.user_id = ${userId} and past.next_tier is not null order by past.week_start desc limit 1), 'Bronze')`;
}

/** The rows of `league_members` in the same group as the row with this alias, itself included. */
export function groupOf(alias: string): Sql {
  const member = sql.id(alias);
  const firstSeat = sql`${member}.seat - ${member}.seat % ${sql.lit(GROUP_SIZE)}`;
  return sql`(select * from league_members where week_start = ${member}.week_start and tier = ${member}.tier
    and seat >= ${firstSeat} and seat < ${firstSeat} + ${sql.lit(GROUP_SIZE)})`;
}

/** Seats everyone who is waiting, in the order they joined. The week before must be settled. */
export async function seatWaitingPlayers(tx: Db, week: Date): Promise<void> {
  await takeLock(tx, 'seating');
  await sql`with waiting as materialized (
      select ctid as place, first_award_id, ${currentTier(sql`league_members.user_id`)} as tier
      from league_members where week_start = ${week} and seat is null
    ), taken as materialized (
      select tier, (select max(seat) from league_members where week_start = ${week} and tier = waiting.tier) as last_seat
      from waiting group by tier
    ), seated as (
      select place, tier, coalesce(last_seat, -1) + row_number() over (partition by tier order by first_award_id) as seat
      from waiting join taken using (tier)
    )
    update league_members set tier = seated.tier, seat = seated.seat from seated where ctid = place
  `.execute(tx);
}
