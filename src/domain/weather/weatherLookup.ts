import { isSameCampsite, type Coordinates } from '../location/coordinates';
import type { CloudOverride } from '../settings/settings.schema';
import { SLICE_MS } from '../time/sliceGrid';
import { containsTime } from '../time/timeRange';
import type { Forecast } from './forecast';

/** Cloud and temperature are null when unknown. `manual` cloud is the user's own. */
export type Weather = {
  source: 'forecast' | 'manual' | 'clearsky';
  cloudPct: number | null;
  tempC: number | null;
};

export type WeatherLookup = (timeMs: number) => Weather;

const UNKNOWN_WEATHER: Weather = { source: 'clearsky', cloudPct: null, tempC: null };

/** Resolves each time to the cloud override, else the forecast, else unknown weather. */
export function createWeatherLookup(
  coordinates: Coordinates,
  forecast: Forecast | null,
  cloudOverride: CloudOverride | null,
): WeatherLookup {
  // An index is a small integer, which is a faster key than a time in milliseconds.
  const weatherBySliceIndex = new Map<number, Weather>();
  for (const { timeMs, cloudPct, tempC } of forecast?.slices ?? []) {
    weatherBySliceIndex.set(Math.floor(timeMs / SLICE_MS), { source: 'forecast', cloudPct, tempC });
  }
  const override =
    cloudOverride && isSameCampsite(cloudOverride, coordinates) ? cloudOverride : null;

  return (timeMs) => {
    const weather = weatherBySliceIndex.get(Math.floor(timeMs / SLICE_MS)) ?? UNKNOWN_WEATHER;
    if (!override || !containsTime(override, timeMs)) return weather;
    return { source: 'manual', cloudPct: override.cloudPct, tempC: weather.tempC };
  };
}
