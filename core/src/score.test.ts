import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { looksLikeInterlude } from './interlude';
import { albumScore, formatScore, isClassic, isReadyToSave, isScore, parseScore, tally } from './score';

const tenths = fc.integer({ min: 0, max: 100 });

describe('the album score', () => {
  test.each([
    [[8, 9, null, 7], 8, false],
    [[10, 10, 10, 9], 9.8, true],
    [[9.4, 9.5], 9.5, true],
    [[9.6, 9.6, 9.6, 9.3, 9.3, 9.3], 9.5, true],
    [[...Array(11).fill(9.4), 9.9], 9.4, false],
    [[0, 10, null], 5, false],
    [[0, 0], 0, false],
  ])('of %j is %d', (values, score, classic) => {
    expect(albumScore(values)).toBe(score);
    expect(isClassic(albumScore(values))).toBe(classic);
  });

  test('does not exist without a scored track', () => {
    expect(albumScore([null, null, undefined])).toBeNull();
  });

  test('is the exact mean, rounded half up', () => {
    fc.assert(
      fc.property(fc.array(tenths, { minLength: 1, maxLength: 60 }), (list) => {
        const rounded = BigInt(formatScore(albumScore(list.map((each) => each / 10))).replace('.', ''));
        const twiceSum = 2n * list.reduce((sum, each) => sum + BigInt(each), 0n);
        const count = BigInt(list.length);
        expect((2n * rounded - 1n) * count <= twiceSum && twiceSum < (2n * rounded + 1n) * count).toBe(true);
      }),
      { numRuns: 3000 },
    );
  });

  test('is moved neither by N/A, by untouched tracks nor by order', () => {
    fc.assert(
      fc.property(
        fc.array(
          fc.oneof(
            tenths.map((each) => each / 10),
            fc.constantFrom(null, undefined),
          ),
        ),
        (values) => {
          expect(albumScore(values)).toBe(
            albumScore(values.filter((value) => typeof value === 'number').reverse()),
          );
        },
      ),
    );
  });
});

test('a rating is ready with every track decided and one scored', () => {
  expect(tally([0, null, undefined])).toEqual({ scored: 1, notApplicable: 1, untouched: 1 });
  expect([[0, null], [null, null], [8, undefined], []].map((values) => isReadyToSave(tally(values)))).toEqual(
    [true, false, false, false],
  );
});

test.each([10.1, -0.1, 7.25, NaN, Infinity])('%d is not a score', (value) => {
  expect(isScore(value)).toBe(false);
});

describe('a typed score', () => {
  test.each([
    ['8,5', 8.5],
    [' 8.50 ', 8.5],
    ['8.', 8],
    [',5', 0.5],
    ['0', 0],
    ['10/10', 10],
    ['８．５', 8.5],
    ['n/a', null],
    ['NA', null],
    ['#N/A', null],
    ['', undefined],
    ['–', undefined],
  ])('%j reads as %s', (typed, value) => {
    expect(parseScore(typed)).toEqual({ ok: true, value });
  });

  test.each(['7.25', '11', '85', '-1', '1e1', '4/5', '8.5.1', 'great', `8.${'0'.repeat(60)}x`])(
    '%j is refused',
    (typed) => {
      expect(parseScore(typed).ok).toBe(false);
    },
  );

  test('reads back as it is shown', () => {
    fc.assert(
      fc.property(
        tenths,
        (each) => void expect(parseScore(formatScore(each / 10))).toEqual({ ok: true, value: each / 10 }),
      ),
    );
  });
});

test.each([
  ['Transfer (Skit)', 41, true],
  ['INTRO', 60, true],
  ['Outro', null, true],
  ["Mo's Interlude", 75, true],
  ['Intro', 240, false],
  ['Introspection', 50, false],
  ['Skittles', 50, false],
  ['Introït', 50, false],
  ['Short Song', 30, false],
])('"%s" of %s seconds is hinted as a skit: %s', (title, seconds, hinted) => {
  expect(looksLikeInterlude(title, seconds && seconds * 1000)).toBe(hinted);
});
