import { getAimForRange, type PanelAim } from '../aim/panelAim';
import type { WindowChoice } from '../settings/settings.schema';
import { getMeanSkyCondition, hasClearSkyEstimate } from '../sun/sliceSummary';
import type { SolarDay, SolarSlice } from '../sun/solarDay';
import { getTimeAtMinute } from '../time/localTime';
import { SLICE_MINUTES } from '../time/sliceGrid';
import type { TimeRange } from '../time/timeRange';
import type { SkyCondition } from '../weather/skyCondition';
import { findBestWindow } from './bestWindow';
import { deployPanels, type PowerSystem } from './powerSystem';
import { getSolarWh } from './solarOutput';

export const OUTLOOK_DAY_COUNT = 3;

/** Below this irradiance, a 200 W panel gives under 4 W. */
const MIN_USEFUL_W_PER_M2 = 20;

/** Energy figures assume that the panels are out and flat. They are null without panels. */
export type ChargingWindow = TimeRange & { energyWh: number | null; aim: PanelAim };

export type DayOutlook = {
  day: SolarDay;
  energyWh: number | null;
  /** null when the chosen window has no sun. */
  window: ChargingWindow | null;
  sky: SkyCondition | null;
  isClearSkyEstimate: boolean;
};

function getFlatEnergyWh(
  system: PowerSystem,
  slices: readonly SolarSlice[],
  range: TimeRange,
): number | null {
  return system.panels.length === 0 ? null : getSolarWh(deployPanels(system), slices, range);
}

function createWindow(
  system: PowerSystem,
  day: SolarDay,
  range: TimeRange | null,
): ChargingWindow | null {
  if (!range) return null;
  const aim = getAimForRange(day.slices, range);
  return aim && { ...range, aim, energyWh: getFlatEnergyWh(system, day.slices, range) };
}

function getChosenRange(day: SolarDay, choice: WindowChoice): TimeRange | null {
  if (choice.mode === 'optimal') return findBestWindow(day.slices, choice);
  return {
    startMs: getTimeAtMinute(day.date, choice.customStartMinute, day.tz),
    endMs: getTimeAtMinute(day.date, choice.customEndMinute, day.tz),
  };
}

export function getDayOutlook(
  system: PowerSystem,
  day: SolarDay,
  choice: WindowChoice,
): DayOutlook {
  return {
    day,
    energyWh: getFlatEnergyWh(system, day.slices, day),
    window: createWindow(system, day, getChosenRange(day, choice)),
    sky: getMeanSkyCondition(day.slices),
    isClearSkyEstimate: hasClearSkyEstimate(day.slices),
  };
}

/** Returns the best window of `day` that starts after `nowMs`, cut to the daylight that is left. */
export function findRemainingWindow(
  system: PowerSystem,
  day: SolarDay,
  { durationMinutes }: WindowChoice,
  nowMs: number,
): ChargingWindow | null {
  const lastSunlitIndex = day.slices.findLastIndex((slice) => slice.irradianceWPerM2 > 0);
  const slices = day.slices.slice(0, lastSunlitIndex + 1).filter((slice) => slice.startMs >= nowMs);
  if (slices.every((slice) => slice.irradianceWPerM2 < MIN_USEFUL_W_PER_M2)) return null;
  const range = findBestWindow(slices, {
    durationMinutes: Math.min(durationMinutes, slices.length * SLICE_MINUTES),
  });
  return createWindow(system, day, range);
}
