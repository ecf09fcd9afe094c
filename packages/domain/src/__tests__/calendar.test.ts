import fc from 'fast-check';

import { forAll, inEachTimeZone } from '../../../../test/support/property';
import {
  dayInGalicia,
  daysBetween,
  isDay,
  localDay,
  localNoon,
  oneYearBefore,
  plusDays,
  readTimeOfDay,
} from '..';

const dayNumbered = (number) => new Date(number * 86_400_000).toISOString().slice(0, 10);
const dayNumbers = fc.integer({ min: 18_000, max: 25_000 });

inEachTimeZone(() => {
  test.each([
    ['2026-06-14T22:30:00Z', '2026-06-15'],
    ['2026-06-14T21:59:59Z', '2026-06-14'],
    ['2026-12-31T23:00:00Z', '2027-01-01'],
    ['2026-12-31T22:59:59Z', '2026-12-31'],
  ])('at %s it is %s in Galicia', (instant, day) => {
    expect(dayInGalicia(new Date(instant))).toBe(day);
  });

  test('a day survives the trip through a date picker', () => {
    forAll(dayNumbers.map(dayNumbered), (day) => localDay(localNoon(day)) === day && isDay(day));
  });

  test('days add up across clock changes', () => {
    forAll(dayNumbers, fc.integer({ min: -400, max: 400 }), (start, days) => {
      const [from, to] = [dayNumbered(start), dayNumbered(start + days)];
      expect([plusDays(from, days), daysBetween(from, to)]).toEqual([to, days]);
    });
  });

  test('a year before a leap day is 28 February', () => {
    expect(oneYearBefore('2028-02-29')).toBe('2027-02-28');
  });
});

test.each(['2026-02-30', '2026-13-01', '15/06/2026', '2026-6-1', ''])('%p is no day', (text) => {
  expect(isDay(text)).toBe(false);
});

test.each([
  ['8:30', '08:30'],
  ['8.30', '08:30'],
  ['8h30', '08:30'],
  ['830', '08:30'],
  ['0830', '08:30'],
  ['8', '08:00'],
  ['18 h', '18:00'],
  ['24:00', null],
  ['8:60', null],
  ['8:3', null],
  ['cedo', null],
])('the time %p reads as %p', (typed, time) => {
  expect(readTimeOfDay(typed)).toBe(time);
});
