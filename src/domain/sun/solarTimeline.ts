import type { ZonedCoordinates } from '../location/coordinates';
import { addDays, type LocalDate } from '../time/localTime';
import type { WeatherLookup } from '../weather/weatherLookup';
import {
  buildSolarDay,
  buildSolarDays,
  concatSlices,
  type SolarDay,
  type SolarSlice,
} from './solarDay';

export type SolarTimeline = {
  /** Needed for a sunset after midnight, and to carry a charge reading forward. */
  yesterday: SolarDay;
  /** Today, then the following days. */
  days: SolarDay[];
  /** The slices of `yesterday` and `days`, in order. */
  slices: SolarSlice[];
};

export function buildSolarTimeline(
  today: LocalDate,
  dayCount: number,
  spot: ZonedCoordinates,
  getWeather: WeatherLookup,
): SolarTimeline {
  const yesterday = buildSolarDay(addDays(today, -1), spot, getWeather);
  const days = buildSolarDays(today, dayCount, spot, getWeather);
  return { yesterday, days, slices: concatSlices([yesterday, ...days]) };
}
