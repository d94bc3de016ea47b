import type { ChargingRun } from '../charging/chargingRun.schema';
import { getRunRatedA } from '../charging/chargingRuns';
import { clampNumber } from '../math/numbers';
import { getLoadW } from '../power/loadProfile';
import { getSolarW, type PowerSystem } from '../power/powerSystem';
import type { SolarSlice } from '../sun/solarDay';
import { clipSlices, getSliceIndexRange } from '../time/sliceGrid';
import { getOverlapHours, MS_PER_HOUR, type TimeRange } from '../time/timeRange';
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

/** Returns the energy that the runs add in each of `periods`, at their chargers' rated current. */
function listChargerWh({ system, runs }: ChargeModel, periods: readonly TimeRange[]): number[] {
  const energiesWh = new Array<number>(periods.length).fill(0);
  for (const run of runs) {
    const watts = getRunRatedA(system.chargers, run.kind) * system.bank.nominalV;
    const [startIndex, endIndex] = getSliceIndexRange(periods, run);
    for (let index = startIndex; index < endIndex; index += 1) {
      energiesWh[index] += watts * getOverlapHours(run, periods[index]);
    }
  }
  return energiesWh;
}

/**
 * Integrates net power over `range`, starting at `startSoc`.
 * Returns the start and the end of every slice, each clamped to 0–100%.
 */
export function projectCharge(
  model: ChargeModel,
  startSoc: number,
  range: TimeRange,
): ChargePoint[] {
  const { system } = model;
  const socPerWh = 100 / system.bank.capacityWh;
  const slices = clipSlices(model.slices, range);
  const chargerWh = listChargerWh(model, slices);

  const points: ChargePoint[] = [{ timeMs: range.startMs, soc: startSoc }];
  let soc = startSoc;
  for (let index = 0; index < slices.length; index += 1) {
    const slice = slices[index];
    const netW = getSolarW(system, slice) - getLoadW(system.loadProfile, slice.minuteOfDay);
    const hours = (slice.endMs - slice.startMs) / MS_PER_HOUR;
    soc = clampNumber(soc + (netW * hours + chargerWh[index]) * socPerWh, 0, 100);
    points.push({ timeMs: slice.endMs, soc });
  }
  return points;
}
