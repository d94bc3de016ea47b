import type { ChargingRun } from '../charging/chargingRun.schema';
import { findActiveRun, RUN_KIND_BY_CHARGER } from '../charging/chargingRuns';
import { getActiveGear } from '../gear/activeGear';
import type { AltCharger, Gear } from '../gear/gear.schema';
import { sumBy } from '../math/numbers';
import { getDurationMs, MS_PER_HOUR } from '../time/timeRange';
import type { EnergyTotals } from './energy.schema';
import { ENERGY_SOURCES, ZERO_TOTALS, type EnergySource } from './energyTotals';
import type { BankPower, PowerInterval } from './sampleIntegrator';

const CREDITING_ORDER = ['generator', 'dcdc', 'alternator'] as const;

type CreditingContext = {
  /** In crediting order. */
  activeChargers: Pick<AltCharger, 'kind' | 'ratedA'>[];
  hasPanelsOut: boolean;
  isDark: boolean;
};

export function getCreditingContext(
  gear: Gear,
  runs: readonly ChargingRun[],
  timeMs: number,
  isDark: boolean,
): CreditingContext {
  const { panels, chargers } = getActiveGear(gear);
  const activeChargers = CREDITING_ORDER.flatMap((kind) => {
    if (!findActiveRun(runs, RUN_KIND_BY_CHARGER[kind], timeMs)) return [];
    const ratedA = sumBy(chargers, (charger) => (charger.kind === kind ? charger.ratedA : 0));
    if (ratedA > 0) return [{ kind, ratedA }];
    // A running generator that is not listed has no known limit.
    return kind === 'generator' ? [{ kind, ratedA: Infinity }] : [];
  });
  return {
    activeChargers,
    hasPanelsOut: panels.length === 0 || panels.some((panel) => panel.deployed),
    isDark,
  };
}

/**
 * Divides charging watts among sources. Active chargers take up to their rating. The remainder is
 * solar, or `other` with no panel out; after dark, it goes to the first active charger.
 */
export function splitChargeWatts(
  { watts, volts }: BankPower,
  { activeChargers, hasPanelsOut, isDark }: CreditingContext,
): Record<EnergySource, number> {
  const wattsBySource = { solar: 0, dcdc: 0, generator: 0, alternator: 0, other: 0 };
  let remainingW = Math.max(0, watts);
  for (const { kind, ratedA } of activeChargers) {
    wattsBySource[kind] = Math.min(remainingW, ratedA * volts);
    remainingW -= wattsBySource[kind];
  }
  const defaultSource = hasPanelsOut ? 'solar' : 'other';
  const remainderSource =
    isDark && activeChargers.length > 0 ? activeChargers[0].kind : defaultSource;
  wattsBySource[remainderSource] += remainingW;
  return wattsBySource;
}

export function creditInterval(interval: PowerInterval, context: CreditingContext): EnergyTotals {
  const observedMs = getDurationMs(interval);
  const hours = observedMs / MS_PER_HOUR;
  const totals = {
    ...ZERO_TOTALS,
    drawWh: Math.max(0, -interval.watts) * hours,
    observedMs,
    darkMs: context.isDark ? observedMs : 0,
  };
  const wattsBySource = splitChargeWatts(interval, context);
  for (const source of ENERGY_SOURCES) totals[`${source}Wh`] = wattsBySource[source] * hours;
  return totals;
}
