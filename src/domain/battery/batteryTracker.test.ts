import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TROMSO } from '@dev/scenarios/campsites';
import {
  BASIC_GEAR,
  createRigGear,
  HOUSE_BATTERY,
  TRAILER_BATTERY,
} from '@dev/scenarios/sampleGear';
import { gearArbitrary, timelineArbitrary } from '@tests/support/arbitraries';
import { createModel, createTimeline, parseBirdsvilleTime } from '@tests/support/solarFixtures';
import { getBatteryTracker } from './batteryTracker';

function trackBattery(time, soc, gear = BASIC_GEAR) {
  const timeline = createTimeline();
  return getBatteryTracker(createModel(gear, timeline), timeline, {
    timeMs: parseBirdsvilleTime(time),
    soc,
  });
}

it('subtracts the overnight draw', () => {
  // 22.5 W for the 10 h until 07:30 is 9.4% of 2,400 Wh.
  expect(trackBattery('07-01T21:30', 60).sunrise.soc).toBeCloseTo(50.6, 1);
});

it('warns when the charge falls too low between sunrise and the first surplus', () => {
  const tracker = trackBattery('07-01T21:30', 29.8);

  expect(tracker.sunrise.soc).toBeGreaterThan(20);
  expect(tracker.verdict).toBe('low');
});

it('uses the AGM warning level for a mixed bank', () => {
  const gear = createRigGear({
    ...BASIC_GEAR,
    batteries: [HOUSE_BATTERY, { ...TRAILER_BATTERY, chemistry: 'agm' }],
  });

  expect(trackBattery('07-01T21:30', 55, gear)).toMatchObject({ warningSoc: 50, verdict: 'low' });
});

it('does not store the surplus above 100%', () => {
  expect(trackBattery('07-01T09:00', 95).sunrise.soc).toBe(
    trackBattery('07-01T09:00', 99).sunrise.soc,
  );
});

it('reports when the battery is empty', () => {
  expect(trackBattery('07-01T21:30', 3).emptyAtMs).toBe(parseBirdsvilleTime('07-02T00:45'));
});

it('reports the lowest charge of the next 24 h in polar night', () => {
  const timeline = createTimeline({ date: '2027-12-21', spot: TROMSO });

  const tracker = getBatteryTracker(createModel(BASIC_GEAR, timeline), timeline, {
    timeMs: timeline.days[0].startMs,
    soc: 60,
  });

  expect(tracker).toMatchObject({ sunrise: null, lowestSoc: expect.closeTo(37.5) });
});

it('keeps the projected charge within 0–100%', () => {
  fc.assert(
    fc.property(
      gearArbitrary,
      timelineArbitrary,
      fc.nat(100),
      fc.nat(86_399_999),
      (gear, timeline, soc, offsetMs) => {
        const { points } = getBatteryTracker(createModel(gear, timeline), timeline, {
          timeMs: timeline.days[0].startMs + offsetMs,
          soc,
        });
        expect(points.filter((point) => !(point.soc >= 0 && point.soc <= 100))).toEqual([]);
      },
    ),
    { numRuns: 300 },
  );
});
