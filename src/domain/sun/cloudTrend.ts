import { getSkyCondition } from '../weather/skyCondition';
import { hasClearSkyEstimate } from './sliceSummary';
import type { SolarSlice } from './solarDay';

/** A change counts only when it lasts this many slices (1 h). */
const SUSTAINED_SLICE_COUNT = 4;

type CloudTrend = {
  startsSunny: boolean;
  /** When the sky first changes between sunny and cloudy; null when it does not. */
  changeMs: number | null;
};

function isSunny({ weather }: SolarSlice): boolean {
  const sky = getSkyCondition(weather.cloudPct ?? 0);
  return sky === 'clear' || sky === 'partlyCloudy';
}

/** Summarizes the sunlit `slices`; null when there are none or their cloud is unknown. */
export function getCloudTrend(slices: readonly SolarSlice[]): CloudTrend | null {
  const sunlitSlices = slices.filter((slice) => slice.clearSkyWPerM2 > 0);
  if (sunlitSlices.length === 0 || hasClearSkyEstimate(sunlitSlices)) return null;

  const startsSunny = isSunny(sunlitSlices[0]);
  const changeSlice = sunlitSlices.find((_, index) => {
    const run = sunlitSlices.slice(index, index + SUSTAINED_SLICE_COUNT);
    return (
      run.length === SUSTAINED_SLICE_COUNT && run.every((slice) => isSunny(slice) !== startsSunny)
    );
  });
  return { startsSunny, changeMs: changeSlice?.startMs ?? null };
}
