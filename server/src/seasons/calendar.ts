/** The one row that says when season 1 began and how far the closing has come. */
import { dayStart, seasonAt, type SeasonSpan, weekStart } from '@runback/core/calendar';
import { type Selectable, sql } from 'kysely';
import type { Db } from '../db/connect';
import { LOCK_KEYS } from '../db/locks';
import { one } from '../db/query';
import type { Calendar } from '../db/tables';

/** Starts season 1 on this week's Monday, unless it has begun already. Gives that Monday. */
export async function openCalendar(db: Db, now: Date): Promise<Date> {
  await db
    .insertInto('calendar')
    .values({ first_monday: weekStart(now), frozen_through: dayStart(now), settled_through: dayStart(now) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readCalendar(db)).first_monday;
}

export function readCalendar(db: Db): Promise<Selectable<Calendar>> {
  return db.selectFrom('calendar').selectAll().executeTakeFirstOrThrow();
}

/** Where in the calendar something lands. */
export interface Moment {
  at: Date;
  week: Date;
  season: SeasonSpan;
  isLastWeekSettled: boolean;
}

/**
 * Keeps the day from being frozen until the transaction ends. A request that began just before a
 * midnight which is frozen by now counts from that midnight.
 */
export async function holdMoment(tx: Db, now: Date): Promise<Moment> {
  const calendar = await one<Selectable<Calendar>>(tx, sql`select * from hold_calendar(${LOCK_KEYS.awards})`);
  const at = now > calendar.frozen_through ? now : calendar.frozen_through;
  const week = weekStart(at);
  return {
    at,
    week,
    season: seasonAt(calendar.first_monday, at),
    isLastWeekSettled: calendar.settled_through >= week,
  };
}
