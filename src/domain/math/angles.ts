export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` to [0, 360). */
export function normalizeBearing(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, in [−180, 180); clockwise is positive. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearing(toDeg - fromDeg + 180) - 180;
}
