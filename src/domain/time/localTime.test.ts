import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { getDayRange, getLocalDate, getMinuteOfDay, getTimeAtMinute } from './localTime';
import { getDurationMs, MS_PER_HOUR } from './timeRange';
import { isValidTimeZone } from './timeZone';

it.each([
  ['2027-10-03', 'Australia/Sydney', 23],
  ['2027-04-04', 'Australia/Sydney', 25],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ['2027-09-05', 'America/Santiago', 23],
])('measures %s in %s as %d h', (date, tz, expectedHours) => {
  expect(getDurationMs(getDayRange(date, tz)) / MS_PER_HOUR).toBe(expectedHours);
});

it('moves a time that daylight saving skips forward', () => {
  expect(getTimeAtMinute('2027-10-03', 150, 'Australia/Sydney')).toBe(
    Date.parse('2027-10-03T03:30+11:00'),
  );
});

it('gives different dates on the two sides of the date line', () => {
  const timeMs = Date.parse('2027-07-01T00:00Z');

  expect([getLocalDate(timeMs, 'Pacific/Apia'), getLocalDate(timeMs, 'Pacific/Pago_Pago')]).toEqual(
    ['2027-07-01', '2027-06-30'],
  );
});

it('agrees with uncached Luxon on the wall-clock time', () => {
  const timeArbitrary = fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2029-01-01'),
  });
  const zoneArbitrary = fc.constantFrom(
    'Australia/Sydney',
    'Australia/Eucla',
    'America/Denver',
    'Asia/Kolkata',
  );

  fc.assert(
    fc.property(timeArbitrary, zoneArbitrary, (timeMs, zone) => {
      const { hour, minute } = DateTime.fromMillis(timeMs, { zone });
      expect(getMinuteOfDay(timeMs, zone)).toBe(hour * 60 + minute);
    }),
  );
});

it.each([
  ['Australia/Eucla', true],
  ['UTC+9:30', true],
  ['UTC', true],
  ['Mars/Olympus', false],
  ['EST', false],
  ['UTC+25', false],
  ['UTC+5:07', false],
  ['', false],
])('reports the validity of zone "%s" as %s', (tz, expected) => {
  expect(isValidTimeZone(tz)).toBe(expected);
});
