import { projectCharge, type ChargeModel, type ChargePoint } from '../battery/chargeProjection';
import type { Load } from '../gear/gear.schema';
import { buildLoadProfile, getDailyLoadWh } from '../power/loadProfile';
import { removeRecord } from '../records/records';
import { getOutlookRange } from './batteryOutlook';
import { findSmallestOption, getOptionOutcome, type OptionOutcome } from './optionOutcome';

export type LoadOption = { kind: 'load'; load: Load; outcome: OptionOutcome };

/** Returns the smallest load whose removal resolves the shortfall, or else the largest load. */
export function findLoadOption(model: ChargeModel, start: ChargePoint): LoadOption | null {
  const { loads, bank } = model.system;
  if (loads.length === 0) return null;
  const loadsByEnergy = [...loads].sort((a, b) => getDailyLoadWh(a) - getDailyLoadWh(b));

  return findSmallestOption(loadsByEnergy, (load): LoadOption => {
    const system = { ...model.system, loadProfile: buildLoadProfile(removeRecord(loads, load.id)) };
    const points = projectCharge({ ...model, system }, start.soc, getOutlookRange(start));
    return { kind: 'load', load, outcome: getOptionOutcome(points, bank.warningSoc) };
  });
}
