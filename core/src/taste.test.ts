import { expect, test } from 'vitest';
import { getLeaning } from './taste';

test.each([
  [-0.2, 'harsher'],
  [-0.1, 'aligned'],
  [0.1, 'aligned'],
  [0.2, 'kinder'],
])('a community gap of %f is %s', (communityGap, expected) => {
  expect(getLeaning(communityGap)).toBe(expected);
});
