import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BIRDSVILLE, TROMSO } from '@dev/scenarios/campsites';
import { createTimeline, parseBirdsvilleTime } from '@tests/support/solarFixtures';
import { getNextBriefing } from '../briefing/briefingTime';
import { addDays } from '../time/localTime';
import { getMidpointMs } from '../time/timeRange';
import { createWeatherLookup } from '../weather/weatherLookup';
import { hasClearSkyEstimate } from './sliceSummary';
import { buildSolarDay } from './solarDay';
import { getSolarConditions } from './solarConditions';
import { getSunPhase } from './sunPhase';
import { getSunPosition } from './sunPosition';
import { getSunTimes } from './sunTimes';

const SYDNEY = { lat: -33.87, lon: 151.21, tz: 'Australia/Sydney' };

// Reference values are from NREL's Solar Position Algorithm, as computed by pvlib.

it('matches the reference sun position within 0.05°', () => {
  const sun = getSunPosition(Date.parse('2026-01-13T09:05:28Z'), { lat: -30.3175, lon: -3.833 });

  expect(sun).toEqual({
    azimuthDeg: expect.closeTo(90.911, 1),
    altitudeDeg: expect.closeTo(44.851, 1),
  });
});

it('gives every slice the irradiance at its midpoint, although it skips the night', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -89, max: 89 }),
      fc.integer({ min: -180, max: 180 }),
      fc.nat(364),
      (lat, lon, dayOffset) => {
        const spot = { lat, lon, tz: 'UTC' };
        const getWeather = () => ({ source: 'forecast', cloudPct: 60, tempC: null });
        const { slices } = buildSolarDay(addDays('2027-01-01', dayOffset), spot, getWeather);

        expect(slices.map((slice) => slice.irradianceWPerM2)).toEqual(
          slices.map(
            (slice) => getSolarConditions(getMidpointMs(slice), spot, getWeather).irradianceWPerM2,
          ),
        );
      },
    ),
    { numRuns: 1000 },
  );
});

describe('Sydney on 3 October 2027, when daylight time starts', () => {
  const { days } = createTimeline({ date: '2027-10-03', spot: SYDNEY });

  it('has 92 slices', () => {
    expect(days[0].slices).toHaveLength(92);
  });

  it('goes from 01:45 to 03:00', () => {
    expect(days[0].slices.slice(7, 9).map((slice) => slice.minuteOfDay)).toEqual([105, 180]);
  });

  it('has its briefing 60 min before the reference sunrise', () => {
    const { timeMs } = getNextBriefing(days, 60, Date.parse('2027-10-02T20:00+10:00'));

    expect(Math.abs(timeMs - Date.parse('2027-10-03T05:30:27+11:00'))).toBeLessThan(30_000);
  });
});

describe('Tromsø', () => {
  it.each([
    ['2027-06-21', 'polarDay'],
    ['2027-12-21', 'polarNight'],
  ])('on %s has %s', (date, expectedKind) => {
    expect(getSunTimes(date, TROMSO).kind).toBe(expectedKind);
  });

  it('has its briefing at 07:00 in polar night', () => {
    const { days } = createTimeline({ date: '2027-12-21', spot: TROMSO });

    expect(getNextBriefing(days, 60, days[0].startMs).timeMs).toBe(
      Date.parse('2027-12-21T07:00+01:00'),
    );
  });

  it('is still in yesterday’s daylight when the sunset follows midnight', () => {
    const timeline = createTimeline({ date: '2027-05-18', spot: TROMSO });

    const phase = getSunPhase(timeline, Date.parse('2027-05-18T00:02+02:00'));

    expect([phase.kind, phase.day.date]).toEqual(['day', '2027-05-17']);
  });
});

describe('a forecast with one slice', () => {
  const timeMs = parseBirdsvilleTime('07-01T12:00');
  const forecast = { ...BIRDSVILLE, slices: [{ timeMs, cloudPct: 50, tempC: 20, isDay: true }] };
  const { slices } = buildSolarDay(
    '2027-07-01',
    BIRDSVILLE,
    createWeatherLookup(BIRDSVILLE, forecast, null),
  );

  it('leaves the cloud of the other slices unknown', () => {
    expect(slices.slice(47, 50).map((slice) => slice.weather.cloudPct)).toEqual([null, 50, null]);
  });

  it('makes the day a clear-sky estimate', () => {
    expect(hasClearSkyEstimate(slices)).toBe(true);
  });
});
