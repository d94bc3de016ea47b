import type { AltCharger } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';
import { containsTime } from '../time/timeRange';
import type { ChargingRun, ChargingRunKind } from './chargingRun.schema';

/** The kind of run during which each kind of charger is active. */
export const RUN_KIND_BY_CHARGER: Record<AltCharger['kind'], ChargingRunKind> = {
  generator: 'generator',
  dcdc: 'drive',
  alternator: 'drive',
};

export function findActiveRun(
  runs: readonly ChargingRun[],
  kind: ChargingRunKind,
  timeMs: number,
): ChargingRun | undefined {
  return runs.find((run) => run.kind === kind && containsTime(run, timeMs));
}

/** Returns the summed rating of the chargers that a run of `kind` activates. */
export function getRunRatedA(chargers: readonly AltCharger[], kind: ChargingRunKind): number {
  return sumBy(chargers, (charger) =>
    RUN_KIND_BY_CHARGER[charger.kind] === kind ? charger.ratedA : 0,
  );
}
