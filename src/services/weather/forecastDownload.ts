import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { LocalDate } from '@/domain/time/localTime';
import { containsTime } from '@/domain/time/timeRange';
import { getForecastRange, type Forecast } from '@/domain/weather/forecast';
import type { Clock } from '../clock/clock.types';
import { runWithTimeout } from '../clock/timers';
import type { WeatherSource } from './weather.types';

const DOWNLOAD_TIMEOUT_MS = 10_000;

/** Rejects when `source` fails, takes over 10 s, or returns no slice in the requested range. */
export async function downloadForecast(
  source: WeatherSource,
  clock: Clock,
  { lat, lon, tz }: ZonedCoordinates,
  lastDate?: LocalDate,
): Promise<Forecast> {
  const fetchedAtMs = clock.getNowMs();
  const range = getForecastRange(fetchedAtMs, tz, lastDate);
  const receivedSlices = await runWithTimeout(clock, DOWNLOAD_TIMEOUT_MS, (signal) =>
    source.getSlices(lat, lon, range.startMs, range.endMs, signal),
  );
  const slices = receivedSlices.filter((slice) => containsTime(range, slice.timeMs));
  if (slices.length === 0) throw new Error('The forecast has no slice in the requested range');
  return { lat, lon, fetchedAtMs, requestedEndMs: range.endMs, slices };
}
