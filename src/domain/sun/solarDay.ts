import type { ZonedCoordinates } from '../location/coordinates';
import { createSequence } from '../math/numbers';
import { addDays, getDayRange, getMinuteOfDay, type LocalDate } from '../time/localTime';
import { SLICE_MINUTES, SLICE_MS } from '../time/sliceGrid';
import { getDurationMs, MS_PER_DAY, MS_PER_HOUR, type TimeRange } from '../time/timeRange';
import type { WeatherLookup } from '../weather/weatherLookup';
import { getClearSkyIrradiance, getCloudTransmittance } from './irradiance';
import type { SolarConditions } from './solarConditions';
import { getSunPosition } from './sunPosition';
import { getSunTimes, type SunTimes } from './sunTimes';

/** Fifteen minutes, with the conditions at their midpoint. At night, `sun` is the nadir. */
export type SolarSlice = TimeRange & SolarConditions & { minuteOfDay: number };

/** A local day, from midnight to midnight. */
export type SolarDay = TimeRange & {
  date: LocalDate;
  tz: string;
  sunTimes: SunTimes;
  slices: SolarSlice[];
};

const NADIR = { azimuthDeg: 0, altitudeDeg: -90 };
/** With daylight this close to midnight, that of a neighbouring day can reach into the day. */
const MIN_MIDNIGHT_MARGIN_MS = 2 * MS_PER_HOUR;

/** Returns a range outside which the sun is below the horizon for all of `dayRange`. */
function getPossibleDaylight(sunTimes: SunTimes, dayRange: TimeRange): TimeRange {
  if (sunTimes.kind !== 'normal') return dayRange;
  const daylight = { startMs: sunTimes.sunriseMs, endMs: sunTimes.sunsetMs };
  const marginMs = Math.min(daylight.startMs - dayRange.startMs, dayRange.endMs - daylight.endMs);
  return marginMs > MIN_MIDNIGHT_MARGIN_MS ? daylight : dayRange;
}

export function buildSolarDay(
  date: LocalDate,
  spot: ZonedCoordinates,
  getWeather: WeatherLookup,
): SolarDay {
  const range = getDayRange(date, spot.tz);
  const hasClockChange = getDurationMs(range) !== MS_PER_DAY;
  const sunTimes = getSunTimes(date, spot);
  const daylight = getPossibleDaylight(sunTimes, range);

  const slices: SolarSlice[] = [];
  for (let startMs = range.startMs; startMs < range.endMs;) {
    const endMs = startMs + SLICE_MS;
    const isNight = endMs <= daylight.startMs || startMs >= daylight.endMs;
    const sun = isNight ? NADIR : getSunPosition((startMs + endMs) / 2, spot);
    const weather = getWeather(startMs);
    const clearSkyWPerM2 = isNight ? 0 : getClearSkyIrradiance(sun.altitudeDeg);
    const irradianceWPerM2 = isNight
      ? 0
      : clearSkyWPerM2 * getCloudTransmittance(weather.cloudPct ?? 0);
    const minuteOfDay = hasClockChange
      ? getMinuteOfDay(startMs, spot.tz)
      : slices.length * SLICE_MINUTES;
    slices.push({ startMs, endMs, minuteOfDay, sun, weather, clearSkyWPerM2, irradianceWPerM2 });
    startMs = endMs;
  }
  return { ...range, date, tz: spot.tz, sunTimes, slices };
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

export function concatSlices(days: readonly SolarDay[]): SolarSlice[] {
  // `flatMap` copies element by element, which an interpreter does several times more slowly.
  return new Array<SolarSlice>().concat(...days.map((day) => day.slices));
}

/** Returns sunrise to sunset, or the whole day during polar day and polar night. */
export function getSunPathRange({ sunTimes, startMs, endMs }: SolarDay): TimeRange {
  return sunTimes.kind === 'normal'
    ? { startMs: sunTimes.sunriseMs, endMs: sunTimes.sunsetMs }
    : { startMs, endMs };
}
