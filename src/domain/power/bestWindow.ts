import { SLICE_MINUTES } from '../time/sliceGrid';
import type { TimeRange } from '../time/timeRange';

/** Totals closer than this are a tie. */
const TIE_TOLERANCE_WH_PER_M2 = 1e-6;
const SLICE_HOURS = SLICE_MINUTES / 60;

type IrradianceSlice = TimeRange & { irradianceWPerM2: number };

/**
 * Returns the run of consecutive slices that yields the most energy; the earliest on a tie, and
 * null when none yields any. A flat panel's output is proportional to irradiance, so the window
 * is the same for every rig.
 */
export function findBestWindow(
  slices: readonly IrradianceSlice[],
  { durationMinutes }: { durationMinutes: number },
): TimeRange | null {
  const sliceCount = durationMinutes / SLICE_MINUTES;
  let bestWindow: TimeRange | null = null;
  let bestWhPerM2 = 0;
  let windowWhPerM2 = 0;
  for (let endIndex = 0; endIndex < slices.length; endIndex += 1) {
    windowWhPerM2 += slices[endIndex].irradianceWPerM2 * SLICE_HOURS;
    const startIndex = endIndex - sliceCount + 1;
    if (startIndex < 0) continue;
    if (windowWhPerM2 > bestWhPerM2 + TIE_TOLERANCE_WH_PER_M2) {
      bestWhPerM2 = windowWhPerM2;
      bestWindow = { startMs: slices[startIndex].startMs, endMs: slices[endIndex].endMs };
    }
    windowWhPerM2 -= slices[startIndex].irradianceWPerM2 * SLICE_HOURS;
  }
  return bestWindow;
}
