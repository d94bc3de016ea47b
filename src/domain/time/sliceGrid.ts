import { clampNumber } from '../math/numbers';
import { MS_PER_MINUTE, type TimeRange } from './timeRange';

/** Every UTC offset in use is a multiple of 15 minutes, so one grid of slices fits all zones. */
export const SLICE_MINUTES = 15;
export const SLICE_MS = SLICE_MINUTES * MS_PER_MINUTE;

export function getSliceStartMs(timeMs: number): number {
  return Math.floor(timeMs / SLICE_MS) * SLICE_MS;
}

/** Returns the half-open index range of the consecutive `slices` that overlap `range`. */
export function getSliceIndexRange(
  slices: readonly TimeRange[],
  range: TimeRange,
): [number, number] {
  if (slices.length === 0 || range.endMs <= range.startMs) return [0, 0];
  const originMs = getSliceStartMs(slices[0].startMs);
  return [
    clampNumber(Math.floor((range.startMs - originMs) / SLICE_MS), 0, slices.length),
    clampNumber(Math.ceil((range.endMs - originMs) / SLICE_MS), 0, slices.length),
  ];
}

/** Returns the consecutive `slices` that overlap `range`, with the first and last cut to it. */
export function clipSlices<Slice extends TimeRange>(
  slices: readonly Slice[],
  range: TimeRange,
): Slice[] {
  const clipped = slices.slice(...getSliceIndexRange(slices, range));
  if (clipped.length === 0) return clipped;
  const lastIndex = clipped.length - 1;
  if (clipped[0].startMs < range.startMs) clipped[0] = { ...clipped[0], startMs: range.startMs };
  if (clipped[lastIndex].endMs > range.endMs) {
    clipped[lastIndex] = { ...clipped[lastIndex], endMs: range.endMs };
  }
  return clipped;
}
