import { getLastPoint, getLowestSoc } from '../battery/chargeCurve';
import { projectCharge, type BatterySystem, type ChargePoint } from '../battery/chargeProjection';
import { sumBy } from '../math/numbers';
import { getDailyLoadWh } from '../power/loadProfile';
import { deployPanels } from '../power/powerSystem';
import { MS_PER_DAY } from '../time/timeRange';
import type { StopOutlook } from './stopOutlook';
import { getStopRange } from './stopRange';

export type StopCharge = { points: ChargePoint[]; lowestSoc: number; isLow: boolean };

/**
 * Carries the charge from stop to stop with the panels out and flat; time between stops counts
 * load only. It starts now from `presentSoc`, or from 100% at the first remaining stop. The
 * result has one entry per stop, which is null for a stop that has ended.
 */
export function projectTripCharge(
  outlooks: readonly StopOutlook[],
  presentSystem: BatterySystem,
  nowMs: number,
  presentSoc: number | null,
): (StopCharge | null)[] {
  const system = deployPanels(presentSystem);
  const loadPctPerDay = (sumBy(system.loads, getDailyLoadWh) / system.bank.capacityWh) * 100;
  const charges: (StopCharge | null)[] = [];
  let lastPoint = presentSoc === null ? null : { timeMs: nowMs, soc: presentSoc };

  for (const { stop, slices } of outlooks) {
    const range = getStopRange(stop);
    if (range.endMs <= nowMs) {
      charges.push(null);
      continue;
    }
    lastPoint ??= { timeMs: Math.max(nowMs, range.startMs), soc: 100 };
    const startMs = Math.max(range.startMs, lastPoint.timeMs);
    const travelDays = (startMs - lastPoint.timeMs) / MS_PER_DAY;
    const arrivalSoc = Math.max(0, lastPoint.soc - loadPctPerDay * travelDays);
    const points = projectCharge({ system, slices, runs: [] }, arrivalSoc, { ...range, startMs });
    const lowestSoc = getLowestSoc(points);
    charges.push({ points, lowestSoc, isLow: lowestSoc < system.bank.warningSoc });
    lastPoint = getLastPoint(points);
  }
  return charges;
}
