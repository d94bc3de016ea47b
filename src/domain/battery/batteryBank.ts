import type { Battery } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';

/** The state of charge, in %, below which each chemistry gets a warning. */
export const WARNING_SOC: Record<Battery['chemistry'], number> = { lifepo4: 20, agm: 50 };

export const SOC_LIMITS = { min: 0, max: 100 };

export type BatteryBank = { capacityWh: number; warningSoc: number; nominalV: number };

export function getCapacityWh({ capacityAh, nominalV }: Battery): number {
  return capacityAh * nominalV;
}

/** Combines batteries into one bank with the highest warning level; null when there are none. */
export function getBatteryBank(batteries: readonly Battery[]): BatteryBank | null {
  if (batteries.length === 0) return null;
  return {
    capacityWh: sumBy(batteries, getCapacityWh),
    warningSoc: Math.max(...batteries.map((battery) => WARNING_SOC[battery.chemistry])),
    nominalV: Math.min(...batteries.map((battery) => battery.nominalV)),
  };
}
