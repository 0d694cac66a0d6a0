import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countAlbum, ratingBar, ratingsLeft } from './quota';

const fresh = { isPro: false, albumsCounted: 0, quotaMonth: '', quotaUsed: 0 };
const month = (index) => new Date(Date.UTC(2027, index, 15));

function saveUpTo(allowance, wanted, now) {
  let saved = 0;
  for (; saved < wanted && ratingsLeft(allowance, now) > 0; saved += 1)
    allowance = countAlbum(allowance, now);
  return { allowance, saved };
}

test('a new listener can rate 60 in the first month and 10 in the next, which starts at midnight UTC', () => {
  const { allowance, saved } = saveUpTo(fresh, 100, month(0));
  expect(saved).toBe(60);
  expect(ratingsLeft(allowance, new Date('2027-01-31T23:59:59Z'))).toBe(0);
  expect(ratingsLeft(allowance, new Date('2027-02-01T00:00:00Z'))).toBe(10);
});

test('each month allows what is left of the first 50, and 10 more', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(70), { maxLength: 12 }), (wishes) => {
      let allowance = fresh;
      for (const [index, wanted] of wishes.entries()) {
        const result = saveUpTo(allowance, wanted, month(index));
        expect(result.saved).toBe(Math.min(wanted, Math.max(0, 50 - allowance.albumsCounted) + 10));
        allowance = result.allowance;
      }
    }),
  );
});

test.each([
  [false, 'released', false, 'quota_exceeded'],
  [false, 'released', true, null],
  [false, 'vault', true, 'pro_required'],
  [true, 'vault', false, null],
  [true, 'announced', false, 'not_released'],
])('with no quota left, Pro %s, a %s album, counted %s: %s', (isPro, status, isCounted, bar) => {
  const { allowance } = saveUpTo(fresh, 60, month(0));
  expect(ratingBar({ ...allowance, isPro }, { status, isCounted }, month(0))).toBe(bar);
});
