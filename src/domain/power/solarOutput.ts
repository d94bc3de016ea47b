import { sumBy } from '../math/numbers';
import { OVERCAST_TRANSMITTANCE } from '../sun/overcast';
import type { SolarConditions } from '../sun/solarConditions';
import type { SolarDay, SolarSlice } from '../sun/solarDay';
import { getMinuteOfDay } from '../time/localTime';
import { clipSlices, SLICE_MS } from '../time/sliceGrid';
import { MS_PER_HOUR, type TimeRange } from '../time/timeRange';
import { getLoadW } from './loadProfile';
import { getSolarW, RATED_IRRADIANCE_W_PER_M2, type PowerSystem } from './powerSystem';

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
  const wattMilliseconds = sumBy(
    clipSlices(slices, range),
    (slice) => getSolarW(system, slice) * (slice.endMs - slice.startMs),
  );
  return wattMilliseconds / MS_PER_HOUR;
}

/** Returns the energy of `day` under 100% cloud, with the panels out and flat. */
export function getOvercastWh({ portableW, fixedW }: PowerSystem, day: SolarDay): number {
  const clearSkyWhPerM2 =
    (sumBy(day.slices, (slice) => slice.clearSkyWPerM2) * SLICE_MS) / MS_PER_HOUR;
  return (
    ((portableW + fixedW) * clearSkyWhPerM2 * OVERCAST_TRANSMITTANCE) / RATED_IRRADIANCE_W_PER_M2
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
