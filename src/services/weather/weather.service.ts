import { z } from 'zod';
import { clampNumber } from '@/domain/math/numbers';
import { SLICE_MS } from '@/domain/time/sliceGrid';
import { MS_PER_SECOND } from '@/domain/time/timeRange';
import type { WeatherSlice } from '@/domain/weather/forecast';
import type { WeatherSource } from './weather.types';

const seriesSchema = z.array(z.number().nullable());

const responseSchema = z.object({
  minutely_15: z.object({
    time: z.array(z.number()),
    cloud_cover: seriesSchema,
    temperature_2m: seriesSchema,
    is_day: seriesSchema,
  }),
});

function formatIsoMinute(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16);
}

function parseSlices(body: unknown): WeatherSlice[] {
  const series = responseSchema.parse(body).minutely_15;
  return series.time.flatMap((timeSeconds, index) => {
    const cloudPct = series.cloud_cover[index] ?? null;
    if (cloudPct === null) return [];
    return {
      timeMs: timeSeconds * MS_PER_SECOND,
      cloudPct: clampNumber(Math.round(cloudPct), 0, 100),
      tempC: series.temperature_2m[index] ?? null,
      isDay: series.is_day[index] === 1,
    };
  });
}

/**
 * Reads the Open-Meteo forecast format from `address`: a server's origin, or the full URL of its
 * forecast endpoint. Returns null when no address is configured.
 */
export function createWeatherSource(address: string | undefined): WeatherSource | null {
  if (!address) return null;
  return {
    async getSlices(lat, lon, fromMs, toMs, signal) {
      const url = new URL(address);
      if (url.pathname === '/') url.pathname = '/v1/forecast';
      const query = {
        latitude: lat.toFixed(2),
        longitude: lon.toFixed(2),
        minutely_15: 'cloud_cover,temperature_2m,is_day',
        timeformat: 'unixtime',
        timezone: 'GMT',
        start_minutely_15: formatIsoMinute(fromMs),
        // The format's end is inclusive.
        end_minutely_15: formatIsoMinute(toMs - SLICE_MS),
      };
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      const response = await fetch(url.toString(), { signal, credentials: 'omit' });
      if (!response.ok) throw new Error(`Forecast request failed with HTTP ${response.status}`);
      return parseSlices(await response.json());
    },
  };
}
