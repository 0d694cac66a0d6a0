/**
 * Track scores and their mean. A score is a number such as 8.4, and all arithmetic on it is done in
 * whole tenths. The 'worklet' marks let the slider call these on the phone's UI thread.
 */

export const MAX_SCORE = 10;
export const CLASSIC_SCORE = 9.5;
export const MAX_NOTE_LENGTH = 280;
export const MAX_TRACKS = 500;

/** A score, `null` for N/A, or `undefined` while the track is untouched. */
export type TrackValue = number | null | undefined;

export interface Tally {
  scored: number;
  notApplicable: number;
  untouched: number;
}

export function toTenths(score: number): number {
  'worklet';
  return Math.round(score * 10);
}

/** The score on the slider's scale that is closest to any number. */
export function nearestScore(position: number): number {
  'worklet';
  return Math.min(MAX_SCORE, Math.max(0, toTenths(position) / 10));
}

export function isScore(value: number): boolean {
  return nearestScore(value) === value;
}

/** The mean of the scored tracks, rounded half up. `null` when no track is scored. */
export function albumScore(values: readonly TrackValue[]): number | null {
  'worklet';
  let sum = 0;
  let count = 0;
  for (const value of values) {
    if (typeof value !== 'number') continue;
    sum += toTenths(value);
    count += 1;
  }
  return count === 0 ? null : Math.floor((2 * sum + count) / (2 * count)) / 10;
}

export function isClassic(score: number): boolean {
  'worklet';
  return score >= CLASSIC_SCORE;
}

export function formatScore(score: number): string {
  'worklet';
  return score.toFixed(1);
}

/** How far `score` is above `other`; negative when below. */
export function scoreGap(score: number, other: number): number {
  return (toTenths(score) - toTenths(other)) / 10;
}

export function tally(values: readonly TrackValue[]): Tally {
  const scored = values.filter((value) => typeof value === 'number').length;
  const notApplicable = values.filter((value) => value === null).length;
  return { scored, notApplicable, untouched: values.length - scored - notApplicable };
}

export function isReadyToSave({ scored, untouched }: Tally): boolean {
  return untouched === 0 && scored > 0;
}

export type ParsedScore = { ok: true; value: TrackValue } | { ok: false };

/** Reads a score as people type it: "8.5", "8,5", "8.50", "8.5/10", "n/a". Blank or a dash is untouched. */
export function parseScore(typed: string): ParsedScore {
  const text = typed.normalize('NFKC').trim();
  if (/^[-–—]?$/.test(text)) return { ok: true, value: undefined };
  if (/^#?n ?[/.\\]? ?a\.?$/i.test(text)) return { ok: true, value: null };
  const digits = /^\+?(\d+(?:[.,]\d*)?|[.,]\d+)(?: ?\/ ?10)?$/.exec(text)?.[1];
  const value = Number(digits?.replace(',', '.'));
  return isScore(value) ? { ok: true, value } : { ok: false };
}
