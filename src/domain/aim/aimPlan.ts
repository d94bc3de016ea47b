import { createSequence, sumBy } from '../math/numbers';
import { deployPanels, type PowerSystem } from '../power/powerSystem';
import { getSolarWh } from '../power/solarOutput';
import type { SolarSlice } from '../sun/solarDay';
import { filterOverlapping, getDurationMs, type TimeRange } from '../time/timeRange';
import { getAimForRange, type PanelAim } from './panelAim';

const MAX_AIM_COUNT = 3;
const MIN_WORTHWHILE_GAIN_PCT = 3;

/** `aim` is null when the panels lie flat. */
export type AimStep = TimeRange & { aim: PanelAim | null; energyWh: number };

export type AimPlan = {
  /** 0 is the flat plan. */
  aimCount: number;
  steps: AimStep[];
  energyWh: number;
  /** The gain over the flat plan, as the difference of the two totals in whole Wh. */
  gainWh: number;
  gainPct: number;
  isWorthwhile: boolean;
};

function createStep(
  system: PowerSystem,
  slices: readonly SolarSlice[],
  range: TimeRange,
  aim: PanelAim | null,
): AimStep {
  const { startMs, endMs } = range;
  return { startMs, endMs, aim, energyWh: getSolarWh(deployPanels(system, aim), slices, range) };
}

/** Returns the aim for `range`, or flat when that yields more. */
export function chooseAimStep(
  system: PowerSystem,
  slices: readonly SolarSlice[],
  range: TimeRange,
): AimStep {
  const flatStep = createStep(system, slices, range, null);
  const aimedStep = createStep(system, slices, range, getAimForRange(slices, range));
  return aimedStep.energyWh > flatStep.energyWh ? aimedStep : flatStep;
}

function divideRange(range: TimeRange, periodCount: number): TimeRange[] {
  const periodMs = getDurationMs(range) / periodCount;
  return createSequence(0, periodCount - 1).map((index) => ({
    startMs: range.startMs + index * periodMs,
    endMs: range.startMs + (index + 1) * periodMs,
  }));
}

/** Returns the plans for 0–3 aims over `daylight`; empty when it yields no energy. */
export function getAimPlans(
  system: PowerSystem,
  slices: readonly SolarSlice[],
  daylight: TimeRange,
): AimPlan[] {
  const daylightSlices = filterOverlapping(slices, daylight);
  const flatStep = createStep(system, daylightSlices, daylight, null);
  if (flatStep.energyWh === 0) return [];

  return createSequence(0, MAX_AIM_COUNT).map((aimCount) => {
    const steps =
      aimCount === 0
        ? [flatStep]
        : divideRange(daylight, aimCount).map((period) =>
            chooseAimStep(system, daylightSlices, period),
          );
    const energyWh = sumBy(steps, (step) => step.energyWh);
    const gainPct = (energyWh / flatStep.energyWh - 1) * 100;
    const gainWh = Math.round(energyWh) - Math.round(flatStep.energyWh);
    const isWorthwhile = gainPct >= MIN_WORTHWHILE_GAIN_PCT;
    return { aimCount, steps, energyWh, gainWh, gainPct, isWorthwhile };
  });
}
