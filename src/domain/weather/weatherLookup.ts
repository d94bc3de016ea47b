import { isSameCampsite, type Coordinates } from '../location/coordinates';
import type { CloudOverride } from '../settings/settings.schema';
import { getSliceStartMs } from '../time/sliceGrid';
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
  const slicesByTime = new Map(forecast?.slices.map((slice) => [slice.timeMs, slice]));
  const override =
    cloudOverride && isSameCampsite(cloudOverride, coordinates) ? cloudOverride : null;

  return (timeMs) => {
    const slice = slicesByTime.get(getSliceStartMs(timeMs));
    if (override && containsTime(override, timeMs)) {
      return { source: 'manual', cloudPct: override.cloudPct, tempC: slice?.tempC ?? null };
    }
    if (!slice) return UNKNOWN_WEATHER;
    return { source: 'forecast', cloudPct: slice.cloudPct, tempC: slice.tempC };
  };
}
