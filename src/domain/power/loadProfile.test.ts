import { expect, it } from 'vitest';
import { FRIDGE } from '@dev/scenarios/sampleGear';
import { buildLoadProfile, getLoadW } from './loadProfile';

it('spreads an unscheduled load over 24 h', () => {
  expect(new Set(buildLoadProfile([FRIDGE]))).toEqual(new Set([22.5]));
});

it('continues a scheduled load past midnight', () => {
  const profile = buildLoadProfile([{ ...FRIDGE, hoursPerDay: 4, startHour: 22 }]);

  expect([21, 22, 1, 2].map((hour) => getLoadW(profile, hour * 60))).toEqual([0, 45, 45, 0]);
});

it('averages a load over a slice that it fills partly', () => {
  expect(buildLoadProfile([{ ...FRIDGE, avgW: 1000, hoursPerDay: 0.1, startHour: 0 }])[0]).toBe(
    400,
  );
});
