import { sumBy } from '../math/numbers';
import { mergeRanges, type TimeRange } from '../time/timeRange';
import { getSkyCondition, type SkyCondition } from '../weather/skyCondition';
import type { SolarSlice } from './solarDay';

const PEAK_FRACTION = 0.8;

/** Returns whether any sunlit slice lacks weather, which makes a figure a clear-sky estimate. */
export function hasClearSkyEstimate(slices: readonly SolarSlice[]): boolean {
  return slices.some((slice) => slice.weather.source === 'clearsky' && slice.clearSkyWPerM2 > 0);
}

/** Classifies the mean cloud, weighted by clear-sky irradiance; null when unknown or dark. */
export function getMeanSkyCondition(slices: readonly SolarSlice[]): SkyCondition | null {
  if (hasClearSkyEstimate(slices)) return null;
  const totalWeight = sumBy(slices, (slice) => slice.clearSkyWPerM2);
  if (totalWeight === 0) return null;
  const weightedCloud = sumBy(
    slices,
    (slice) => slice.clearSkyWPerM2 * (slice.weather.cloudPct ?? 0),
  );
  return getSkyCondition(weightedCloud / totalWeight);
}

/** Returns each run of slices that have at least 80% of the highest irradiance. */
export function findPeakRanges(slices: readonly SolarSlice[]): TimeRange[] {
  const thresholdWPerM2 =
    PEAK_FRACTION * Math.max(...slices.map((slice) => slice.irradianceWPerM2));
  if (thresholdWPerM2 === 0) return [];
  return mergeRanges(slices.filter((slice) => slice.irradianceWPerM2 >= thresholdWPerM2));
}
