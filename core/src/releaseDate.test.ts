import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasDatePassed, isReleaseDate, isReleaseDue, toIsoDate } from './releaseDate';

const NOW = new Date('2027-03-03T12:00:00Z');

test.for(['', '27', '2027-3', '2027-13', '2027-02-30', '2027-03-03T00:00', 'soon'])(
  '"%s" is not a release date',
  (text) => expect(isReleaseDate(text)).toBe(false),
);

test('every calendar day, with its month and its year, is a release date', () => {
  const dates = fc.date({ min: new Date('1970'), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.constantFrom(4, 7, 10), (date, length) =>
      isReleaseDate(toIsoDate(date).slice(0, length)),
    ),
  );
});

test.for([
  { date: '2027-03-02', hasPassed: true, isDue: true },
  { date: '2027-03-03', hasPassed: false, isDue: true },
  { date: '2027-03-04', hasPassed: false, isDue: false },
  { date: '2027-02', hasPassed: true, isDue: false },
  { date: '2027-03', hasPassed: false, isDue: false },
  { date: '2027', hasPassed: false, isDue: false },
])('on 2027-03-03, $date has passed: $hasPassed, is due: $isDue', ({ date, ...expected }) => {
  expect({ hasPassed: hasDatePassed(date, NOW), isDue: isReleaseDue(date, NOW) }).toEqual(expected);
});
