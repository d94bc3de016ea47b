import { projectCharge, type ChargeModel, type ChargePoint } from '../battery/chargeProjection';
import type { ChargingRun, ChargingRunKind } from '../charging/chargingRun.schema';
import { findActiveRun, getRunRatedA } from '../charging/chargingRuns';
import { createSequence } from '../math/numbers';
import { SLICE_MS } from '../time/sliceGrid';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/timeRange';
import { getOutlookRange } from './batteryOutlook';
import { findSmallestOption, getOptionOutcome, type OptionOutcome } from './optionOutcome';

const PREFERRED_START_MINUTE = 9 * 60;
const CANDIDATE_HOURS_PER_DAY = createSequence(0.5, 8, 0.5);

export type ChargingOption = {
  kind: ChargingRunKind;
  hoursPerDay: number;
  /** The start of the first run. The others follow every 24 h. */
  firstRunMs: number;
  outcome: OptionOutcome;
};

/** Returns the next 09:00 when that precedes the shortfall, and otherwise the earliest start. */
function chooseFirstRunMs(model: ChargeModel, earliestMs: number, lowAtMs: number): number {
  const morning = model.slices.find(
    (slice) => slice.startMs >= earliestMs && slice.minuteOfDay === PREFERRED_START_MINUTE,
  );
  return morning && morning.startMs <= lowAtMs - SLICE_MS ? morning.startMs : earliestMs;
}

/** Returns the fewest daily hours of generator use or driving; null without such a charger. */
export function findChargingOption(
  model: ChargeModel,
  start: ChargePoint,
  kind: ChargingRunKind,
  lowAtMs: number,
): ChargingOption | null {
  if (getRunRatedA(model.system.chargers, kind) === 0) return null;
  const range = getOutlookRange(start);
  const earliestMs = findActiveRun(model.runs, kind, start.timeMs)?.endMs ?? start.timeMs;
  const firstRunMs = chooseFirstRunMs(model, earliestMs, lowAtMs);

  return findSmallestOption(CANDIDATE_HOURS_PER_DAY, (hoursPerDay) => {
    const dailyRuns = createSequence(firstRunMs, range.endMs, MS_PER_DAY).map(
      (startMs): ChargingRun => ({ kind, startMs, endMs: startMs + hoursPerDay * MS_PER_HOUR }),
    );
    const points = projectCharge(
      { ...model, runs: [...model.runs, ...dailyRuns] },
      start.soc,
      range,
    );
    const outcome = getOptionOutcome(points, model.system.bank.warningSoc);
    return { kind, hoursPerDay, firstRunMs, outcome };
  });
}
