/** Release dates are YYYY, YYYY-MM or YYYY-MM-DD, in UTC. */

const RELEASE_DATE_PATTERN = /^\d{4}(-\d\d){0,2}$/;

export function toIsoDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function isReleaseDate(text: string): boolean {
  const time = new Date(text);
  // Date rolls February 30 over into March, so the result is compared with the input.
  return RELEASE_DATE_PATTERN.test(text) && !Number.isNaN(time.getTime()) && toIsoDate(time).startsWith(text);
}

/** Whether the whole day, month or year is before the day of `now`. */
export function hasDatePassed(releaseDate: string, now: Date): boolean {
  return releaseDate < toIsoDate(now).slice(0, releaseDate.length);
}

/** Whether `releaseDate` is a full date on or before the day of `now`. */
export function isReleaseDue(releaseDate: string | null, now: Date): boolean {
  const today = toIsoDate(now);
  return releaseDate?.length === today.length && releaseDate <= today;
}
