import { expect, it } from 'vitest';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/timeRange';
import { getDailyAverage, isPartialDay, ZERO_TOTALS } from './energyTotals';

it.each([
  [1429, 1440, true],
  [1430, 1440, false],
  [1370, 1380, false],
  [1440, 1500, true],
])('with %d of %d minutes observed, partial is %s', (observedMinutes, lengthMinutes, expected) => {
  expect(isPartialDay({ observedMs: observedMinutes * MS_PER_MINUTE, lengthMinutes })).toBe(
    expected,
  );
});

it('scales energy per observed hour to 24 h', () => {
  const days = [
    { ...ZERO_TOTALS, solarWh: 300, observedMs: 2 * MS_PER_HOUR },
    { ...ZERO_TOTALS, drawWh: 200, observedMs: 10 * MS_PER_HOUR, darkMs: 10 * MS_PER_HOUR },
  ];

  expect(getDailyAverage(days)).toMatchObject({ chargeWh: 600, drawWh: 400, isTypical: true });
});
