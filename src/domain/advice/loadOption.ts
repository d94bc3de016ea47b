import { projectCharge, type ChargeModel, type ChargePoint } from '../battery/chargeProjection';
import type { Load } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';
import { buildLoadProfile, getDailyLoadWh, getLoadW } from '../power/loadProfile';
import { removeRecord } from '../records/records';
import { clipSlices } from '../time/sliceGrid';
import { MS_PER_DAY, type TimeRange } from '../time/timeRange';
import { getOutlookRange } from './batteryOutlook';
import { findSmallestOption, getOptionOutcome, type OptionOutcome } from './optionOutcome';

export type LoadOption = { kind: 'load'; load: Load; outcome: OptionOutcome };

function findLargestLoadIn(model: ChargeModel, range: TimeRange): Load {
  const { loads } = model.system;
  const slices = clipSlices(model.slices, range);
  const totalsW = loads.map((load) => {
    const profile = buildLoadProfile([load]);
    return sumBy(slices, (slice) => getLoadW(profile, slice.minuteOfDay));
  });
  return loads[totalsW.indexOf(Math.max(...totalsW))];
}

/** Returns the smallest load whose removal resolves the shortfall, or else the largest load. */
export function findLoadOption(
  model: ChargeModel,
  start: ChargePoint,
  lowAtMs: number,
): LoadOption | null {
  const { loads, bank } = model.system;
  if (loads.length === 0) return null;

  function evaluateLoad(load: Load): LoadOption {
    const system = { ...model.system, loadProfile: buildLoadProfile(removeRecord(loads, load.id)) };
    const points = projectCharge({ ...model, system }, start.soc, getOutlookRange(start));
    return { kind: 'load', load, outcome: getOptionOutcome(points, bank.warningSoc) };
  }

  const loadsByEnergy = [...loads].sort((a, b) => getDailyLoadWh(a) - getDailyLoadWh(b));
  const dailyOption = findSmallestOption(loadsByEnergy, evaluateLoad);
  if (dailyOption.outcome.kind !== 'insufficient') return dailyOption;
  if (lowAtMs - start.timeMs >= MS_PER_DAY) return dailyOption;

  // Within one day, a scheduled load can draw more than the load with the largest daily energy.
  const scheduledOption = evaluateLoad(
    findLargestLoadIn(model, { startMs: start.timeMs, endMs: lowAtMs }),
  );
  return scheduledOption.outcome.kind === 'insufficient' ? dailyOption : scheduledOption;
}
