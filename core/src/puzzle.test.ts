import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPuzzleDay, getPuzzleState, getSolveXp, MAX_GUESS_COUNT } from './puzzle';

test.each([
  [1, 30],
  [2, 25],
  [3, 20],
  [4, 15],
  [5, 10],
  [6, 5],
])('a daily puzzle solved on guess %i pays %i XP', (guessNumber, expectedXp) => {
  expect(getSolveXp('daily', guessNumber)).toBe(expectedXp);
});

test.each([1, 6])('an unlimited round solved on guess %i pays 5 XP', (guessNumber) => {
  expect(getSolveXp('unlimited', guessNumber)).toBe(5);
});

test.each([
  ['2027-03-03T23:59:59.999Z', '2027-03-03'],
  ['2027-03-04T00:00:00Z', '2027-03-04'],
  ['2027-03-03T19:00:00-05:00', '2027-03-04'],
])('the puzzle day at %s is %s', (time, expectedDay) => {
  expect(getPuzzleDay(new Date(time))).toBe(expectedDay);
});

test.each([
  [[], 'playing'],
  [['a', null, 'b', null, 'c'], 'playing'],
  [['a', null, 'b', null, 'c', null], 'failed'],
])('a round with the wrong guesses %j is %s', (guesses, expectedState) => {
  expect(getPuzzleState(guesses, 'answer')).toBe(expectedState);
});

test('a correct guess solves a round after any wrong or skipped guesses', () => {
  const earlierGuesses = fc.array(fc.option(fc.uuid()), { maxLength: MAX_GUESS_COUNT - 1 });
  fc.assert(
    fc.property(earlierGuesses, (guesses) => {
      expect(getPuzzleState([...guesses, 'answer'], 'answer')).toBe('solved');
    }),
  );
});
