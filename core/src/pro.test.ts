import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, later } from './calendar';
import { findPlanId, getNextCheckTime, getYearlySavingPercent } from './pro';

const NOW = new Date('2027-03-03T12:00:00Z');

test.each([
  ['in a day while it runs', 30 * DAY_MS, DAY_MS],
  ['at expiry on its last day', 5 * HOUR_MS, 5 * HOUR_MS],
  ['in an hour at expiry', 0, HOUR_MS],
  ['in a day during billing retry', -DAY_MS, DAY_MS],
])('a subscription is checked again %s', (_name, remainingMs, expectedDelayMs) => {
  expect(getNextCheckTime(later(NOW, remainingMs), NOW)).toEqual(later(NOW, expectedDelayMs));
});

test('a subscription is no longer checked 60 days after expiry', () => {
  expect(getNextCheckTime(later(NOW, -60 * DAY_MS), NOW)).toBeNull();
});

test('the next check is always in the future and at most a day away', () => {
  fc.assert(
    fc.property(fc.integer({ min: -59 * DAY_MS, max: 400 * DAY_MS }), (remainingMs) => {
      const delayMs = getNextCheckTime(later(NOW, remainingMs), NOW).getTime() - NOW.getTime();
      return delayMs > 0 && delayMs <= DAY_MS;
    }),
  );
});

test.each([
  [3.99, 29.99, 37],
  [5, 48, 20],
  [600, 3600, 50],
  [2, 24, 0],
  [2, 30, 0],
  [0, 10, 0],
])('%d a month against %d a year saves %d%%', (monthlyPrice, yearlyPrice, expectedPercent) => {
  expect(getYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expectedPercent);
});

test('only the Pro products map to a plan', () => {
  expect(['runback_pro_yearly', 'coins', undefined].map(findPlanId)).toEqual([
    'yearly',
    undefined,
    undefined,
  ]);
});
