/** Display formats for dates and durations. Instants use the device's time zone. */
import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from '@runback/core/calendar';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';

// English words with the date order and hour cycle of the device's region.
const LOCALE = `en-${getLocales()[0].regionCode ?? 'US'}`;

const releaseMonthFormat = new Intl.DateTimeFormat(LOCALE, {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'long',
});
const releaseDayFormat = new Intl.DateTimeFormat(LOCALE, {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** Creates a formatter on each call, because a formatter keeps the time zone that it was created in. */
function formatInstant(isoTime: string, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(LOCALE, options).format(new Date(isoTime));
}

export function formatDate(isoTime: string): string {
  return formatInstant(isoTime, { year: 'numeric', month: 'short', day: 'numeric' });
}

export function formatMonthDay(isoTime: string): string {
  return formatInstant(isoTime, { month: 'short', day: 'numeric' });
}

export function formatWeekdayTime(isoTime: string): string {
  return formatInstant(isoTime, { weekday: 'long', hour: 'numeric', minute: '2-digit' });
}

/** Formats YYYY, YYYY-MM or YYYY-MM-DD at the same precision. */
export function formatReleaseDate(releaseDate: string): string {
  if (releaseDate.length === 'YYYY'.length) return releaseDate;
  const format = releaseDate.length === 'YYYY-MM'.length ? releaseMonthFormat : releaseDayFormat;
  return format.format(new Date(releaseDate));
}

/** Returns minutes and seconds, such as "3:07". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns "2d 4h", "5h" or "12m", rounded down and at least "1m". */
export function formatTimeSpan(durationMs: number): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  if (days > 0) return hours > 0 ? t('time.daysHours', { days, hours }) : t('time.days', { days });
  if (hours > 0) return t('time.hours', { hours });
  return t('time.minutes', { minutes: Math.max(1, Math.floor(durationMs / MINUTE_MS)) });
}

/** Returns a relative time for the last week, and a date before that. `now` is epoch milliseconds. */
export function formatTimeAgo(isoTime: string, now: number): string {
  const elapsedMs = now - Date.parse(isoTime);
  if (elapsedMs < MINUTE_MS) return t('time.justNow');
  if (elapsedMs >= WEEK_MS) return formatDate(isoTime);
  const wholeDaysMs = elapsedMs - (elapsedMs % DAY_MS);
  return t('time.ago', { span: formatTimeSpan(wholeDaysMs || elapsedMs) });
}
