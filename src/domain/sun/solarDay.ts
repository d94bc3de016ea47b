import type { ZonedCoordinates } from '../location/coordinates';
import { createSequence } from '../math/numbers';
import { addDays, getDayRange, getMinuteOfDay, type LocalDate } from '../time/localTime';
import { SLICE_MINUTES, SLICE_MS } from '../time/sliceGrid';
import { getDurationMs, MS_PER_DAY, type TimeRange } from '../time/timeRange';
import type { WeatherLookup } from '../weather/weatherLookup';
import { getSolarConditions, type SolarConditions } from './solarConditions';
import { getSunTimes, type SunTimes } from './sunTimes';

/** Fifteen minutes, with the conditions at their midpoint. */
export type SolarSlice = TimeRange & SolarConditions & { minuteOfDay: number };

/** A local day, from midnight to midnight. */
export type SolarDay = TimeRange & {
  date: LocalDate;
  tz: string;
  sunTimes: SunTimes;
  slices: SolarSlice[];
};

export function buildSolarDay(
  date: LocalDate,
  spot: ZonedCoordinates,
  getWeather: WeatherLookup,
): SolarDay {
  const range = getDayRange(date, spot.tz);
  const hasClockChange = getDurationMs(range) !== MS_PER_DAY;
  const slices: SolarSlice[] = [];
  for (let startMs = range.startMs; startMs < range.endMs; startMs += SLICE_MS) {
    const conditions = getSolarConditions(startMs + SLICE_MS / 2, spot, getWeather);
    slices.push({
      startMs,
      endMs: startMs + SLICE_MS,
      minuteOfDay: hasClockChange
        ? getMinuteOfDay(startMs, spot.tz)
        : slices.length * SLICE_MINUTES,
      sun: conditions.sun,
      weather: conditions.weather,
      clearSkyWPerM2: conditions.clearSkyWPerM2,
      irradianceWPerM2: conditions.irradianceWPerM2,
    });
  }
  return { ...range, date, tz: spot.tz, sunTimes: getSunTimes(date, spot), slices };
}

export function buildSolarDays(
  firstDate: LocalDate,
  dayCount: number,
  spot: ZonedCoordinates,
  getWeather: WeatherLookup,
): SolarDay[] {
  return createSequence(0, dayCount - 1).map((dayOffset) =>
    buildSolarDay(addDays(firstDate, dayOffset), spot, getWeather),
  );
}

/** Returns sunrise to sunset, or the whole day during polar day and polar night. */
export function getSunPathRange({ sunTimes, startMs, endMs }: SolarDay): TimeRange {
  return sunTimes.kind === 'normal'
    ? { startMs: sunTimes.sunriseMs, endMs: sunTimes.sunsetMs }
    : { startMs, endMs };
}
