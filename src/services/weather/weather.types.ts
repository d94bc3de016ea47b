import type { WeatherSlice } from '@/domain/weather/forecast';

export type WeatherSource = {
  /** Resolves to the 15-minute slices in [`fromMs`, `toMs`) whose cloud cover is known. */
  getSlices: (
    lat: number,
    lon: number,
    fromMs: number,
    toMs: number,
    signal?: AbortSignal,
  ) => Promise<WeatherSlice[]>;
};
