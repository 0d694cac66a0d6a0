import '../i18n';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@runback/core/calendar';
import { ApiError } from '../services/api/apiError';
import { groupByDifference } from './comparisonGroups';
import { getErrorMessage } from './errorMessage';
import { formatNumberRanges, formatScoreGap, formatTrackValue } from './formatNumbers';
import { matchesSearch, removeUnstorableCharacters } from './formatText';
import { formatReleaseDate, formatTimeSpan } from './formatTime';
import { sortBySplit } from './settledDuel';

test.each([
  [undefined, '–'],
  [null, 'N/A'],
  [0, '0.0'],
])('formatTrackValue(%s) is %s', (value, expected) => {
  expect(formatTrackValue(value)).toBe(expected);
});

test.each([
  [0.4, '+0.4'],
  [-1.2, '−1.2'],
  [0, '±0.0'],
])('formatScoreGap(%s) is %s', (gap, expected) => {
  expect(formatScoreGap(gap)).toBe(expected);
});

test.each([
  ['1994', '1994'],
  ['1994-04', 'April 1994'],
  ['1994-04-01', 'Apr 1, 1994'],
])('the release date %s is shown as %s', (date, expected) => {
  expect(formatReleaseDate(date)).toBe(expected);
});

test.each([
  [2 * DAY_MS + 4.9 * HOUR_MS, '2d\u00A04h'],
  [DAY_MS, '1d'],
  [59.9 * MINUTE_MS, '59m'],
  [0, '1m'],
])('formatTimeSpan(%s) is %s', (durationMs, expected) => {
  expect(formatTimeSpan(durationMs)).toBe(expected);
});

test('consecutive row numbers collapse into ranges', () => {
  expect(formatNumberRanges([2, 3, 4, 9, 11, 12])).toBe('2–4, 9, 11–12');
});

test('a search on the device ignores case, accents, punctuation and word order', () => {
  expect(matchesSearch('4:44 Lázaro A$AP', 'asap LAZ 444')).toBe(true);
});

test('a note loses NUL and unpaired surrogates, and keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\ud83d 🔥')).toBe('ab 🔥');
});

test("template syntax in a server's message stays text", () => {
  const message = '"$t(common.back) {{count}}" needs a score or N/A.';

  expect(getErrorMessage(new ApiError(400, 'missing_track', message))).toBe(message);
});

test('the comparison is ordered by absolute difference under group headings', () => {
  const [close, lower, higher] = [8.1, 5, 10].map((score) => ({
    album: { id: score },
    score,
    communityScore: 8,
  }));

  expect(groupByDifference([close, higher, lower, close])).toEqual(['large', lower, higher, 'small', close]);
});

test('splits are ordered by difference, then N/A against a score, then agreement', () => {
  const expected = [
    { mine: 2, theirs: 9 },
    { mine: 8.1, theirs: 8 },
    { mine: null, theirs: 4 },
    { mine: 7, theirs: 7 },
  ];

  expect(sortBySplit([...expected].reverse())).toEqual(expected);
});
