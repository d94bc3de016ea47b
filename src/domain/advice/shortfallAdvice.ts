import type { ChargeModel, ChargePoint } from '../battery/chargeProjection';
import type { SolarDay } from '../sun/solarDay';
import { findAimingOption, type AimingOption } from './aimingOption';
import { findChargingOption, type ChargingOption } from './chargingOption';
import { findLoadOption, type LoadOption } from './loadOption';

export type ShortfallOption = AimingOption | ChargingOption | LoadOption;

/**
 * Lists what the rig can do about a shortfall at `lowAtMs`, each option with the outcome of its
 * own projection. Options that resolve the shortfall come first.
 */
export function listShortfallOptions(
  model: ChargeModel,
  start: ChargePoint,
  days: readonly SolarDay[],
  lowAtMs: number,
): ShortfallOption[] {
  const options = [
    findAimingOption(model, start, days),
    findChargingOption(model, start, 'generator', lowAtMs),
    findChargingOption(model, start, 'drive', lowAtMs),
    findLoadOption(model, start, lowAtMs),
  ].filter((option) => option !== null);
  return [
    ...options.filter(({ outcome }) => outcome.kind !== 'insufficient'),
    ...options.filter(({ outcome }) => outcome.kind === 'insufficient'),
  ];
}
