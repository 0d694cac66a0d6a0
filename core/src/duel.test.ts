import fc from 'fast-check';
import { expect, test } from 'vitest';
import { duelFigures, duelOutcome } from './duel';

const score = fc.integer({ min: 0, max: 100 }).map((tenths) => tenths / 10);
const others = fc.array(score, { minLength: 1, maxLength: 40 });
const targetOf = (scores) => ({ total: scores.reduce((sum, each) => sum + each, 0), count: scores.length });

test('the target is the unrounded mean, shown to two decimals where one would look like a tie', () => {
  const target = targetOf([8, 8.1, 8.1]);
  expect(duelOutcome(7.8, 8.4, target)).toBe('won');
  expect(duelFigures(7.8, 8.4, target)).toEqual({
    target: '8.07',
    myDistance: '0.27',
    theirDistance: '0.33',
    margin: '0.07',
  });
});

test('a clear result is shown to one decimal', () => {
  expect(duelFigures(8.5, 7.2, targetOf([8.1]))).toEqual({
    target: '8.1',
    myDistance: '0.4',
    theirDistance: '0.9',
    margin: '0.5',
  });
});

test('a win by less than 0.01 has no margin to show', () => {
  const target = targetOf([...Array(99).fill(8), 8.1]);
  expect(duelOutcome(8.2, 7.8, target)).toBe('won');
  expect(duelFigures(8.2, 7.8, target).margin).toBeNull();
});

test('equal distance is a draw, and so is an album that nobody else has rated', () => {
  expect(duelOutcome(7.9, 8.3, targetOf([8.1]))).toBe('drawn');
  expect(duelOutcome(2, 9, targetOf([]))).toBe('drawn');
});

test('both sides agree, and counting the entries in never changes who is closer', () => {
  fc.assert(
    fc.property(score, score, others, (mine, theirs, rest) => {
      const outcome = duelOutcome(mine, theirs, targetOf(rest));
      expect(duelOutcome(theirs, mine, targetOf(rest))).toBe(
        { won: 'lost', lost: 'won', drawn: 'drawn' }[outcome],
      );
      expect(duelOutcome(mine, theirs, targetOf([...rest, mine, theirs]))).toBe(outcome);
    }),
  );
});

test('the figures show the winner as closer, or say that it is by less than 0.01', () => {
  fc.assert(
    fc.property(score, score, others, (mine, theirs, rest) => {
      fc.pre(duelOutcome(mine, theirs, targetOf(rest)) === 'won');
      const { myDistance, theirDistance, margin } = duelFigures(mine, theirs, targetOf(rest));
      expect(margin === null || (Number(myDistance) < Number(theirDistance) && Number(margin) > 0)).toBe(
        true,
      );
    }),
    { numRuns: 3000 },
  );
});

test('two decimals are shown when the margin would not be the difference of the distances', () => {
  expect(duelFigures(7.8, 8.5, { total: 24.2, count: 3 })).toMatchObject({
    myDistance: '0.27',
    theirDistance: '0.43',
    margin: '0.17',
  });
});
