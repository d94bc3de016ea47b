import type { Coordinates } from '../location/coordinates';
import { addDays, getDayRange, getLocalDate, type LocalDate } from '../time/localTime';
import type { TimeRange } from '../time/timeRange';

/** Today and the 7 days after it. */
export const FORECAST_DAY_COUNT = 8;

/** The forecast format refuses a range that ends after UTC today + 15 days. */
const HORIZON_DAYS = 15;

export type WeatherSlice = {
  timeMs: number;
  cloudPct: number;
  tempC: number | null;
  isDay: boolean;
};

export type Forecast = Coordinates & {
  fetchedAtMs: number;
  /** The end of the requested range. The slices can end earlier. */
  requestedEndMs: number;
  slices: WeatherSlice[];
};

export function getForecastHorizonMs(nowMs: number): number {
  return getDayRange(addDays(getLocalDate(nowMs, 'UTC'), HORIZON_DAYS), 'UTC').endMs;
}

/** Returns local midnight through the next 7 days, extended to `lastDate` within the horizon. */
export function getForecastRange(nowMs: number, tz: string, lastDate?: LocalDate): TimeRange {
  const today = getLocalDate(nowMs, tz);
  const defaultEndMs = getDayRange(addDays(today, FORECAST_DAY_COUNT - 1), tz).endMs;
  const endMs = Math.max(defaultEndMs, getDayRange(lastDate ?? today, tz).endMs);
  return {
    startMs: getDayRange(today, tz).startMs,
    endMs: Math.min(endMs, getForecastHorizonMs(nowMs)),
  };
}
