import { sumBy } from '../math/numbers';
import type { SolarConditions } from '../sun/solarConditions';
import type { SolarDay, SolarSlice } from '../sun/solarDay';
import { getMinuteOfDay } from '../time/localTime';
import { filterOverlapping, getOverlapHours, type TimeRange } from '../time/timeRange';
import { getLoadW } from './loadProfile';
import { getSolarW, type PowerSystem } from './powerSystem';

type EstimatedOutput = {
  solarW: number;
  loadW: number;
  /** null without a battery. */
  rechargePctPerHour: number | null;
  /** The whole day, with the panels in their present state. */
  dailyWh: number;
  remainingWh: number;
};

export function getSolarWh(
  system: PowerSystem,
  slices: readonly SolarSlice[],
  range: TimeRange,
): number {
  const sunlitSlices = slices.filter((slice) => slice.irradianceWPerM2 > 0);
  return sumBy(
    filterOverlapping(sunlitSlices, range),
    (slice) => getSolarW(system, slice) * getOverlapHours(slice, range),
  );
}

export function getEstimatedOutput(
  system: PowerSystem,
  today: SolarDay,
  conditions: SolarConditions,
  nowMs: number,
): EstimatedOutput {
  const solarW = getSolarW(system, conditions);
  const loadW = getLoadW(system.loadProfile, getMinuteOfDay(nowMs, today.tz));
  return {
    solarW,
    loadW,
    rechargePctPerHour: system.bank && ((solarW - loadW) / system.bank.capacityWh) * 100,
    dailyWh: getSolarWh(system, today.slices, today),
    remainingWh: getSolarWh(system, today.slices, { startMs: nowMs, endMs: today.endMs }),
  };
}
