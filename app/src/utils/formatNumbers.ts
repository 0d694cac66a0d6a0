/** Display formats for scores and counts. */
import { formatScore, type TrackValue } from '@runback/core/score';
import { t } from 'i18next';

export const NO_SCORE_TEXT = '–';

const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Formats an album or community score, where `null` means that there is none. */
export function formatOptionalScore(score: number | null | undefined): string {
  return typeof score === 'number' ? formatScore(score) : NO_SCORE_TEXT;
}

/** Formats a track's value, where `null` means N/A. */
export function formatTrackValue(value: TrackValue): string {
  return value === null ? t('common.notApplicable') : formatOptionalScore(value);
}

/** Returns "+0.4", "−1.2" or "±0.0". */
export function formatScoreGap(gap: number): string {
  if (gap === 0) return `±${formatScore(0)}`;
  return (gap > 0 ? '+' : '−') + formatScore(Math.abs(gap));
}

/** Collapses ascending integers into ranges: [2, 3, 4, 9] becomes "2–4, 9". */
export function formatNumberRanges(numbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of numbers) {
    const currentRange = ranges.at(-1);
    if (currentRange?.last === number - 1) currentRange.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
