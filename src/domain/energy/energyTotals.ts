import { sumBy } from '../math/numbers';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/timeRange';
import { ENERGY_TOTAL_FIELDS, type EnergyDay, type EnergyTotals } from './energy.schema';

const PARTIAL_DAY_TOLERANCE_MINUTES = 10;

export const ENERGY_SOURCES = ['solar', 'dcdc', 'generator', 'alternator', 'other'] as const;

export type EnergySource = (typeof ENERGY_SOURCES)[number];

export const ZERO_TOTALS: EnergyTotals = {
  solarWh: 0,
  dcdcWh: 0,
  generatorWh: 0,
  alternatorWh: 0,
  otherWh: 0,
  drawWh: 0,
  observedMs: 0,
  darkMs: 0,
};

type DailyAverage = {
  chargeWh: number;
  drawWh: number;
  observedMs: number;
  /** False until both daylight and darkness have been observed. */
  isTypical: boolean;
};

/** `amounts` can be negative. The floor at 0 removes the rounding error of such a correction. */
export function addTotals(totals: EnergyTotals, amounts: EnergyTotals): EnergyTotals {
  const sum = { ...ZERO_TOTALS };
  for (const field of ENERGY_TOTAL_FIELDS) sum[field] = Math.max(0, totals[field] + amounts[field]);
  return sum;
}

export function sumTotals(periods: readonly EnergyTotals[]): EnergyTotals {
  return periods.reduce(addTotals, ZERO_TOTALS);
}

/** Returns solar, and each other source whose energy rounds to at least 1 Wh. */
export function listCreditedSources(totals: EnergyTotals): EnergySource[] {
  return ENERGY_SOURCES.filter(
    (source) => source === 'solar' || getSourceWh(totals, source) >= 0.5,
  );
}

export function getSourceWh(totals: EnergyTotals, source: EnergySource): number {
  return totals[`${source}Wh`];
}

export function getChargeWh(totals: EnergyTotals): number {
  return sumBy(ENERGY_SOURCES, (source) => getSourceWh(totals, source));
}

export function isPartialDay({ observedMs, lengthMinutes }: EnergyDay): boolean {
  return observedMs / MS_PER_MINUTE < lengthMinutes - PARTIAL_DAY_TOLERANCE_MINUTES;
}

/** Returns energy per observed hour, scaled to 24 h; null when nothing was observed. */
export function getDailyAverage(days: readonly EnergyTotals[]): DailyAverage | null {
  const totals = sumTotals(days);
  const { observedMs, darkMs } = totals;
  if (observedMs === 0) return null;
  const scale = MS_PER_DAY / observedMs;
  return {
    chargeWh: getChargeWh(totals) * scale,
    drawWh: totals.drawWh * scale,
    observedMs,
    isTypical: darkMs > 0 && darkMs < observedMs,
  };
}
