import { MS_PER_MINUTE } from './timeRange';

/** Every UTC offset in use is a multiple of 15 minutes, so one grid of slices fits all zones. */
export const SLICE_MINUTES = 15;
export const SLICE_MS = SLICE_MINUTES * MS_PER_MINUTE;

export function getSliceStartMs(timeMs: number): number {
  return Math.floor(timeMs / SLICE_MS) * SLICE_MS;
}
