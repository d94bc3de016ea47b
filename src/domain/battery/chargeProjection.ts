import type { ChargingRun } from '../charging/chargingRun.schema';
import { getRunRatedA } from '../charging/chargingRuns';
import { clampNumber } from '../math/numbers';
import { getLoadW } from '../power/loadProfile';
import { getSolarW, type PowerSystem } from '../power/powerSystem';
import type { SolarSlice } from '../sun/solarDay';
import { filterOverlapping, getOverlapHours, MS_PER_HOUR, type TimeRange } from '../time/timeRange';
import type { BatteryBank } from './batteryBank';

export type ChargePoint = { timeMs: number; soc: number };

export type BatterySystem = PowerSystem & { bank: BatteryBank };

/** What charges and drains the bank. `slices` must cover the projected range. */
export type ChargeModel = {
  system: BatterySystem;
  slices: readonly SolarSlice[];
  runs: readonly ChargingRun[];
};

export function hasBattery(system: PowerSystem): system is BatterySystem {
  return system.bank !== null;
}

/**
 * Integrates net power over `range`, starting at `startSoc`. Returns the start and the end of every
 * slice, each clamped to 0–100%. A charging run adds its chargers' rated current.
 */
export function projectCharge(
  { system, slices, runs }: ChargeModel,
  startSoc: number,
  range: TimeRange,
): ChargePoint[] {
  const { capacityWh, nominalV } = system.bank;
  const chargerRuns = filterOverlapping(runs, range).map((run) => ({
    ...run,
    watts: getRunRatedA(system.chargers, run.kind) * nominalV,
  }));

  const points: ChargePoint[] = [{ timeMs: range.startMs, soc: startSoc }];
  let soc = startSoc;
  let startMs = range.startMs;
  for (const slice of slices) {
    if (startMs >= range.endMs) break;
    if (slice.endMs <= startMs) continue;
    const endMs = Math.min(slice.endMs, range.endMs);
    const netW = getSolarW(system, slice) - getLoadW(system.loadProfile, slice.minuteOfDay);
    let netWh = (netW * (endMs - startMs)) / MS_PER_HOUR;
    for (const run of chargerRuns) netWh += run.watts * getOverlapHours(run, { startMs, endMs });
    soc = clampNumber(soc + (netWh / capacityWh) * 100, 0, 100);
    points.push({ timeMs: endMs, soc });
    startMs = endMs;
  }
  return points;
}
