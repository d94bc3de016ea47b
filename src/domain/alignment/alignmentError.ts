import { isNearlyFlat, type PanelAim } from '../aim/panelAim';
import { getTurnDeg } from '../math/angles';

export const AZIMUTH_TOLERANCE_DEG = 3;
export const TILT_TOLERANCE_DEG = 2;

const PULSE_INTERVAL_LIMITS_MS = { min: 140, max: 1100 };
const SLOWEST_PULSE_ERROR_DEG = 60;

/** The correction that is still needed. Positive values are clockwise, and steeper. */
export type AlignmentError = { turnDeg: number; tiltDeg: number };

/** Azimuth is ignored when `target` is nearly flat. */
export function getAlignmentError(aim: PanelAim, target: PanelAim): AlignmentError {
  return {
    turnDeg: isNearlyFlat(target) ? 0 : getTurnDeg(aim.azimuthDeg, target.azimuthDeg),
    tiltDeg: target.tiltDeg - aim.tiltDeg,
  };
}

export function isWithinTolerance(error: AlignmentError, toleranceFactor = 1): boolean {
  return (
    Math.abs(error.turnDeg) <= AZIMUTH_TOLERANCE_DEG * toleranceFactor &&
    Math.abs(error.tiltDeg) <= TILT_TOLERANCE_DEG * toleranceFactor
  );
}

export function isFacing(headingDeg: number, targetAzimuthDeg: number): boolean {
  return Math.abs(getTurnDeg(headingDeg, targetAzimuthDeg)) <= AZIMUTH_TOLERANCE_DEG;
}

/** Returns the axis to correct next. A flat panel has no usable azimuth, so it is tilted first. */
export function getNextCorrection(aim: PanelAim, error: AlignmentError): 'turn' | 'tilt' | null {
  const needsTurn = Math.abs(error.turnDeg) > AZIMUTH_TOLERANCE_DEG;
  const needsTilt = Math.abs(error.tiltDeg) > TILT_TOLERANCE_DEG;
  if (needsTilt && (!needsTurn || isNearlyFlat(aim))) return 'tilt';
  return needsTurn ? 'turn' : null;
}

/** The square root makes the last few degrees the most audible. */
export function getPulseIntervalMs({ turnDeg, tiltDeg }: AlignmentError): number {
  const { min, max } = PULSE_INTERVAL_LIMITS_MS;
  const errorFraction = Math.min(1, Math.hypot(turnDeg, tiltDeg) / SLOWEST_PULSE_ERROR_DEG);
  return min + (max - min) * Math.sqrt(errorFraction);
}
