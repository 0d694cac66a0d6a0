/** Days, league weeks and seasons. All of them turn at midnight UTC. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;
export const WEEKS_PER_SEASON = 4;
export const SEASON_MS = WEEKS_PER_SEASON * WEEK_MS;

export interface SeasonSpan {
  number: number;
  start: Date;
  end: Date;
}

export function later(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}

export function dayStart(time: Date): Date {
  return new Date(Math.floor(time.getTime() / DAY_MS) * DAY_MS);
}

export function weekStart(time: Date): Date {
  const daysSinceMonday = (time.getUTCDay() + 6) % 7;
  return later(dayStart(time), -daysSinceMonday * DAY_MS);
}

export function seasonSpan(firstMonday: Date, number: number): SeasonSpan {
  const start = later(firstMonday, (number - 1) * SEASON_MS);
  return { number, start, end: later(start, SEASON_MS) };
}

export function seasonAt(firstMonday: Date, time: Date): SeasonSpan {
  const elapsed = Math.max(0, time.getTime() - firstMonday.getTime());
  return seasonSpan(firstMonday, Math.floor(elapsed / SEASON_MS) + 1);
}
