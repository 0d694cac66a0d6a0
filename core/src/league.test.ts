import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seasonAt, WEEK_MS, weekStart } from './calendar';
import { leagueTrophy, tierAfter, TIERS } from './league';
import { nextPrize, seasonPrize } from './season';
import { flameLevel, streakAfterVisit } from './streak';
import { badgeProgress } from './trophy';

const ranks = (players) => Array.from({ length: players }, (_, index) => index + 1);

test('of 7 players the top 5 go up, and the 6th and 7th go down', () => {
  expect(ranks(7).map((rank) => tierAfter('Gold', rank, 7))).toEqual([
    ...Array(5).fill('Platinum'),
    'Silver',
    'Silver',
  ]);
});

test('at most 5 move each way by one step, with no way down from Bronze or up from Legend', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TIERS), fc.integer({ min: 1, max: 20 }), (tier, players) => {
      const steps = ranks(players).map(
        (rank) => TIERS.indexOf(tierAfter(tier, rank, players)) - TIERS.indexOf(tier),
      );
      expect(steps.filter((step) => step === 1)).toHaveLength(tier === 'Legend' ? 0 : Math.min(5, players));
      expect(steps.filter((step) => step === -1)).toHaveLength(
        tier === 'Bronze' ? 0 : Math.min(5, Math.max(0, players - 5)),
      );
      expect(steps).toEqual(steps.toSorted((left, right) => right - left));
    }),
  );
});

test('league trophies go to the top 5, and a diamond only to the winner of Legend', () => {
  expect(ranks(6).map((rank) => leagueTrophy('Silver', rank))).toEqual([
    'gold',
    'silver',
    'bronze',
    'bronze',
    'bronze',
    null,
  ]);
  expect(leagueTrophy('Legend', 1)).toBe('diamond');
});

test('season prizes reach to the 100th place', () => {
  expect([1, 2, 3, 4, 10, 11, 100, 101].map((rank) => seasonPrize(rank)?.cup)).toEqual([
    'diamond',
    'gold',
    'silver',
    'bronze',
    'bronze',
    null,
    null,
    undefined,
  ]);
  expect([1, 2, 7, 14, 500].map((rank) => nextPrize(rank)?.to)).toEqual([undefined, 1, 3, 10, 100]);
});

test('every instant is in one week from a Monday, and in a season of four such weeks', () => {
  const firstMonday = new Date('2027-01-04T00:00:00Z');
  fc.assert(
    fc.property(fc.date({ min: firstMonday, max: new Date('2040-01-01'), noInvalidDate: true }), (time) => {
      const week = weekStart(time);
      const { start, end } = seasonAt(firstMonday, time);
      expect(week.toUTCString()).toMatch(/^Mon.* 00:00:00/);
      expect(week <= time && time - week < WEEK_MS && time < end).toBe(true);
      expect([0, 1, 2, 3]).toContain((week - start) / WEEK_MS);
    }),
  );
});

test('a streak is the run of days up to the latest visit, and its last day never moves back', () => {
  const dayName = (day) => new Date(Date.UTC(2027, 2, 1 + day)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1, max: 2 }), { minLength: 1 }), (hops) => {
      let streak = { count: 0, lastDay: null };
      const counted = [];
      let day = 0;
      for (const hop of hops) {
        day += hop;
        streak = streakAfterVisit(streak, dayName(day));
        if (counted.every((earlier) => earlier < day)) counted.unshift(day);
      }
      expect(streak).toEqual({
        count: counted.filter((each, index) => each === counted[0] - index).length,
        lastDay: dayName(counted[0]),
      });
    }),
  );
});

test('the flame changes at 7, 30, 100 and 365 days', () => {
  expect([6, 7, 29, 30, 99, 100, 364, 365].map(flameLevel)).toEqual([0, 1, 1, 2, 2, 3, 3, 4]);
});

test('a badge shows its metal and the count that earns the next', () => {
  expect([4, 5, 500].map((count) => badgeProgress('albums', count))).toEqual([
    { level: null, nextAt: 5 },
    { level: 'bronze', nextAt: 25 },
    { level: 'diamond', nextAt: null },
  ]);
});
