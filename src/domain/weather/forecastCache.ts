import { findNearest, isSameCampsite, type Coordinates } from '../location/coordinates';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/timeRange';
import type { Forecast } from './forecast';

export const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;
const CACHE_LIFETIME_MS = 72 * MS_PER_HOUR;
const CACHE_RADIUS_KM = 25;

/** The age is absolute, so a clock that was set back does not keep a forecast forever. */
function getAgeMs(forecast: Forecast, nowMs: number): number {
  return Math.abs(nowMs - forecast.fetchedAtMs);
}

function isForecastValid(forecast: Forecast, nowMs: number): boolean {
  return getAgeMs(forecast, nowMs) < CACHE_LIFETIME_MS;
}

export function isForecastFresh(forecast: Forecast, nowMs: number): boolean {
  return getAgeMs(forecast, nowMs) < REFRESH_INTERVAL_MS;
}

export function filterValidForecasts(forecasts: readonly Forecast[], nowMs: number): Forecast[] {
  return forecasts.filter((forecast) => isForecastValid(forecast, nowMs));
}

export function findNearestForecast(
  validForecasts: readonly Forecast[],
  coordinates: Coordinates,
): Forecast | null {
  return findNearest(validForecasts, coordinates, CACHE_RADIUS_KM) ?? null;
}

/** Returns the nearest forecast that is under 72 h old and within 25 km. */
export function findForecast(
  forecasts: readonly Forecast[],
  coordinates: Coordinates,
  nowMs: number,
): Forecast | null {
  return findNearestForecast(filterValidForecasts(forecasts, nowMs), coordinates);
}

/** Returns the forecasts that `download` makes obsolete: expired ones, and its campsite's own. */
export function listObsoleteForecasts(
  forecasts: readonly Forecast[],
  download: Forecast,
): Forecast[] {
  return forecasts.filter(
    (forecast) =>
      isSameCampsite(forecast, download) || !isForecastValid(forecast, download.fetchedAtMs),
  );
}

/**
 * Prepends the day of `previous` that precedes `download`, so that a charge entered yesterday is
 * still carried forward under yesterday's cloud.
 */
export function keepPreviousDay(download: Forecast, previous: Forecast | null): Forecast {
  const firstTimeMs = download.slices[0].timeMs;
  const earlierSlices = (previous?.slices ?? []).filter(
    ({ timeMs }) => timeMs < firstTimeMs && timeMs >= firstTimeMs - MS_PER_DAY,
  );
  return { ...download, slices: [...earlierSlices, ...download.slices] };
}
