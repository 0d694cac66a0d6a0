/** The daily streak. Days are calendar dates (YYYY-MM-DD) in the listener's own zone. */
import { DAY_MS } from './calendar';

export const FLAME_STEPS = [7, 30, 100, 365] as const;

export interface Streak {
  count: number;
  lastDay: string | null;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

/** The streak after opening the app on `today`. The last day never moves back. */
export function streakAfterVisit(streak: Streak, today: string): Streak & { lastDay: string } {
  if (streak.lastDay === null) return { count: 1, lastDay: today };
  const daysSince = (Date.parse(today) - Date.parse(streak.lastDay)) / DAY_MS;
  if (daysSince <= 0) return { count: streak.count, lastDay: streak.lastDay };
  return { count: daysSince === 1 ? streak.count + 1 : 1, lastDay: today };
}

/** 0 for the plain flame, then one more for each step reached. */
export function flameLevel(count: number): number {
  return FLAME_STEPS.filter((step) => count >= step).length;
}
