import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  toCalendarDate,
  toLocalTime,
} from './calendar-date';

test('an instant just after local midnight belongs to the local day', () => {
  expect(toCalendarDate(new Date('2027-01-09T23:30:00Z'))).toBe('2027-01-10');
});

test('09:00 stays 09:00 local time on the day of a clock change', () => {
  expect(toLocalTime('2027-03-28', 9).toISOString()).toBe('2027-03-28T07:00:00.000Z');
});

test('adding months stops at the end of a shorter month', () => {
  expect(addCalendarMonths('2027-08-31', 6)).toBe('2028-02-29');
});

test('day arithmetic matches the UTC calendar across clock changes and leap days', () => {
  const toUtcDate = (dayIndex: number) =>
    new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: -800, max: 800 }), (dayIndex, dayCount) => {
      const [start, end] = [toUtcDate(dayIndex), toUtcDate(dayIndex + dayCount)];
      expect(addCalendarDays(start, dayCount)).toBe(end);
      expect(countDaysBetween(start, end)).toBe(dayCount);
    }),
    PROPERTY_OPTIONS
  );
});
