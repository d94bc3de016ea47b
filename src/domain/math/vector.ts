import { normalizeBearing, toDegrees, toRadians } from './angles';

export type Vector = { x: number; y: number; z: number };

/** Azimuth is clockwise from true north; altitude is above the horizon. */
export type SkyDirection = { azimuthDeg: number; altitudeDeg: number };

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / getMagnitude(vector));
}

/** Rotates `vector` by `angleDeg` toward `perpendicular`, which has the same length. */
export function rotateToward(vector: Vector, perpendicular: Vector, angleDeg: number): Vector {
  const angleRad = toRadians(angleDeg);
  return addVectors(
    scaleVector(vector, Math.cos(angleRad)),
    scaleVector(perpendicular, Math.sin(angleRad)),
  );
}

/** Returns the unit vector in the world frame: x east, y north, z up. */
export function toWorldVector({ azimuthDeg, altitudeDeg }: SkyDirection): Vector {
  const azimuthRad = toRadians(azimuthDeg);
  const altitudeRad = toRadians(altitudeDeg);
  return {
    x: Math.cos(altitudeRad) * Math.sin(azimuthRad),
    y: Math.cos(altitudeRad) * Math.cos(azimuthRad),
    z: Math.sin(altitudeRad),
  };
}

/** The inverse of `toWorldVector`, for a vector of any length. */
export function toSkyDirection({ x, y, z }: Vector): SkyDirection {
  return {
    azimuthDeg: normalizeBearing(toDegrees(Math.atan2(x, y))),
    altitudeDeg: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  };
}
