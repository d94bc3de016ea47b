import type { ChargingRun } from '../charging/chargingRun.schema';
import { mergeRuns } from '../charging/chargingRuns';
import type { PowerSystem } from '../power/powerSystem';
import type { SolarSlice } from '../sun/solarDay';
import { hasBattery, type ChargeModel } from './chargeProjection';

/**
 * Returns null without a battery. A generator counts until its end time. A drive counts only up
 * to `nowMs`, because its end is not known in advance.
 */
export function createChargeModel(
  system: PowerSystem,
  slices: readonly SolarSlice[],
  runs: readonly ChargingRun[],
  nowMs: number,
): ChargeModel | null {
  if (!hasBattery(system)) return null;
  const knownRuns = mergeRuns(runs).map((run) =>
    run.kind === 'drive' ? { ...run, endMs: Math.min(run.endMs, nowMs) } : run,
  );
  return { system, slices, runs: knownRuns };
}
