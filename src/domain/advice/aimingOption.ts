import { chooseAimStep } from '../aim/aimPlan';
import { getLastPoint } from '../battery/chargeCurve';
import { projectCharge, type ChargeModel, type ChargePoint } from '../battery/chargeProjection';
import { deployPanels } from '../power/powerSystem';
import { getSolarWh } from '../power/solarOutput';
import type { SolarDay } from '../sun/solarDay';
import { filterOverlapping, getDurationMs, MS_PER_DAY } from '../time/timeRange';
import { getOutlookRange } from './batteryOutlook';
import { getOptionOutcome, type OptionOutcome } from './optionOutcome';

const MIN_GAIN_WH_PER_DAY = 1;

export type AimingOption = { kind: 'aim'; gainWhPerDay: number; outcome: OptionOutcome };

/** Returns the effect of aiming the portable panels once a day; null when it adds nothing. */
export function findAimingOption(
  model: ChargeModel,
  start: ChargePoint,
  days: readonly SolarDay[],
): AimingOption | null {
  const { system, runs } = model;
  const outlookRange = getOutlookRange(start);
  const points = [start];
  let gainWh = 0;
  for (const { slices, endMs } of filterOverlapping(days, outlookRange)) {
    const { timeMs, soc } = getLastPoint(points);
    const range = { startMs: timeMs, endMs: Math.min(endMs, outlookRange.endMs) };
    const step = chooseAimStep(system, slices, range);
    const aimedSystem = deployPanels(system, step.aim);
    points.push(...projectCharge({ system: aimedSystem, slices, runs }, soc, range));
    gainWh += step.energyWh - getSolarWh(system, slices, range);
  }

  const gainWhPerDay = (gainWh * MS_PER_DAY) / getDurationMs(outlookRange);
  if (gainWhPerDay < MIN_GAIN_WH_PER_DAY) return null;
  return { kind: 'aim', gainWhPerDay, outcome: getOptionOutcome(points, system.bank.warningSoc) };
}
