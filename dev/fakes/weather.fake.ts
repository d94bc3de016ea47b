import { clampNumber, createSequence } from '@/domain/math/numbers';
import { SLICE_MS } from '@/domain/time/sliceGrid';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import type { WeatherSlice } from '@/domain/weather/forecast';
import type { WeatherSource } from '@/services/weather/weather.types';
import { createPendingPromise } from './pendingPromise';

export const WEATHER_MODES = ['ok', 'hang', 'fail'] as const;

/** Morning and afternoon cloud in %, from Thursday to Wednesday. */
const WEEKLY_CLOUD_PCT = [
  [38, 82],
  [5, 10],
  [92, 96],
  [70, 30],
  [10, 10],
  [25, 45],
  [0, 15],
];

export type FakeWeatherSource = WeatherSource & {
  mode: (typeof WEATHER_MODES)[number];
  /** Replaces the weekly pattern. */
  cloudPct: number | null;
  requestCount: number;
};

export function createFakeSlice(timeMs: number, lon: number): WeatherSlice {
  const solarHours = timeMs / MS_PER_HOUR + lon / 15;
  const hour = solarHours % 24;
  const [morningPct, afternoonPct] = WEEKLY_CLOUD_PCT[Math.floor(solarHours / 24) % 7];
  const afternoonFraction = clampNumber((hour - 11) / 4, 0, 1);
  return {
    timeMs,
    cloudPct: Math.round(morningPct + (afternoonPct - morningPct) * afternoonFraction),
    tempC: Math.round(14.5 + 7 * Math.cos(((hour - 15) / 24) * 2 * Math.PI)),
    isDay: hour >= 6 && hour < 18,
  };
}

export function createFakeWeatherSource(): FakeWeatherSource {
  const source: FakeWeatherSource = {
    mode: 'ok',
    cloudPct: null,
    requestCount: 0,
    async getSlices(_lat, lon, fromMs, toMs) {
      source.requestCount += 1;
      if (source.mode === 'hang') return createPendingPromise();
      if (source.mode === 'fail') throw new Error('The fake weather source is in mode "fail"');
      return createSequence(fromMs, toMs - SLICE_MS, SLICE_MS).map((timeMs) => {
        const slice = createFakeSlice(timeMs, lon);
        return { ...slice, cloudPct: source.cloudPct ?? slice.cloudPct };
      });
    },
  };
  return source;
}
