import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timelineArbitrary } from '@tests/support/arbitraries';
import { createTimeline, parseBirdsvilleTime } from '@tests/support/solarFixtures';
import { getTurnDeg } from '../math/angles';
import { getAimForRange, getPanelIrradiance } from './panelAim';

const { slices } = createTimeline();

it('aims north for 3 h around solar noon at Birdsville', () => {
  const aim = getAimForRange(slices, {
    startMs: parseBirdsvilleTime('07-01T11:15'),
    endMs: parseBirdsvilleTime('07-01T14:15'),
  });

  expect(Math.abs(getTurnDeg(0, aim.azimuthDeg))).toBeLessThan(1);
});

it('has no aim for a range without sun', () => {
  expect(
    getAimForRange(slices, {
      startMs: parseBirdsvilleTime('07-01T01:00'),
      endMs: parseBirdsvilleTime('07-01T04:00'),
    }),
  ).toBeNull();
});

it('gives the horizontal irradiance at zero tilt', () => {
  fc.assert(
    fc.property(timelineArbitrary, fc.nat(359), ({ days }, azimuthDeg) => {
      for (const slice of days[0].slices) {
        expect(getPanelIrradiance(slice, { azimuthDeg, tiltDeg: 0 })).toBeCloseTo(
          slice.irradianceWPerM2,
          9,
        );
      }
    }),
  );
});

it('adds the direct, diffuse and reflected parts on a tilted panel', () => {
  const conditions = {
    sun: { azimuthDeg: 0, altitudeDeg: 30 },
    weather: { cloudPct: 50 },
    irradianceWPerM2: 400,
  };

  // 400 × (0.75 / 0.5 + 0.25 × 0.75 + 0.2 × 0.25)
  expect(getPanelIrradiance(conditions, { azimuthDeg: 0, tiltDeg: 60 })).toBeCloseTo(695);
});
