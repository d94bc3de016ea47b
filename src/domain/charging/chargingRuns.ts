import type { AltCharger } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';
import { containsTime, mergeRanges } from '../time/timeRange';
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

/** Joins overlapping runs of one kind, so that no charger counts twice. */
export function mergeRuns(runs: readonly ChargingRun[]): ChargingRun[] {
  const kinds = new Set(runs.map(({ kind }) => kind));
  return [...kinds].flatMap((kind) =>
    mergeRanges(runs.filter((run) => run.kind === kind)).map((range) => ({ kind, ...range })),
  );
}

/** Returns the summed rating of the chargers that a run of `kind` activates. */
export function getRunRatedA(chargers: readonly AltCharger[], kind: ChargingRunKind): number {
  return sumBy(chargers, (charger) =>
    RUN_KIND_BY_CHARGER[charger.kind] === kind ? charger.ratedA : 0,
  );
}
