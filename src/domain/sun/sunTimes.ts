import { getTimes } from 'suncalc';
import type { ZonedCoordinates } from '../location/coordinates';
import { getTimeAtMinute, type LocalDate } from '../time/localTime';
import { MINUTES_PER_DAY, MS_PER_DAY } from '../time/timeRange';

export type SunTimes =
  | { kind: 'normal'; solarNoonMs: number; sunriseMs: number; sunsetMs: number }
  | { kind: 'polarDay' | 'polarNight'; solarNoonMs: number };

/**
 * Returns the sunrise and sunset around the solar noon of `date`. The sunset can follow local
 * midnight. When only one of the two occurs, solar midnight replaces the other.
 */
export function getSunTimes(date: LocalDate, { lat, lon, tz }: ZonedCoordinates): SunTimes {
  const localNoon = new Date(getTimeAtMinute(date, MINUTES_PER_DAY / 2, tz));
  const { solarNoon, sunrise, sunset, alwaysUp } = getTimes(localNoon, lat, lon);
  const solarNoonMs = solarNoon.getTime();
  if (!sunrise && !sunset) return { kind: alwaysUp ? 'polarDay' : 'polarNight', solarNoonMs };
  return {
    kind: 'normal',
    solarNoonMs,
    sunriseMs: sunrise?.getTime() ?? solarNoonMs - MS_PER_DAY / 2,
    sunsetMs: sunset?.getTime() ?? solarNoonMs + MS_PER_DAY / 2,
  };
}
