import { toRadians } from '../math/angles';
import { getMagnitude, toSkyDirection, toWorldVector, type SkyDirection } from '../math/vector';
import type { SolarConditions } from '../sun/solarConditions';
import type { SolarSlice } from '../sun/solarDay';
import { clipSlices } from '../time/sliceGrid';
import type { TimeRange } from '../time/timeRange';

const GROUND_ALBEDO = 0.2;
const MAX_FLAT_TILT_DEG = 5;

/** The true bearing that a panel faces, and its tilt from horizontal. */
export type PanelAim = { azimuthDeg: number; tiltDeg: number };

/** Returns the aim of a panel whose normal points along `direction`. */
export function toPanelAim({ azimuthDeg, altitudeDeg }: SkyDirection): PanelAim {
  return { azimuthDeg, tiltDeg: 90 - altitudeDeg };
}

export function toPanelNormal({ azimuthDeg, tiltDeg }: PanelAim): SkyDirection {
  return { azimuthDeg, altitudeDeg: 90 - tiltDeg };
}

/** Below 5° of tilt, the azimuth of a panel is irrelevant. */
export function isNearlyFlat({ tiltDeg }: PanelAim): boolean {
  return tiltDeg < MAX_FLAT_TILT_DEG;
}

/**
 * Returns the irradiance-weighted mean of the sun's unit vectors over `range`; null when the
 * weight is zero. A mean of azimuths would point south when the sun passes through north.
 */
export function getAimForRange(slices: readonly SolarSlice[], range: TimeRange): PanelAim | null {
  const weightedSum = { x: 0, y: 0, z: 0 };
  for (const { sun, irradianceWPerM2, startMs, endMs } of clipSlices(slices, range)) {
    const weight = irradianceWPerM2 * (endMs - startMs);
    if (weight === 0) continue;
    const { x, y, z } = toWorldVector(sun);
    weightedSum.x += weight * x;
    weightedSum.y += weight * y;
    weightedSum.z += weight * z;
  }
  return getMagnitude(weightedSum) === 0 ? null : toPanelAim(toSkyDirection(weightedSum));
}

/**
 * Returns the irradiance in W/m² on a panel: direct, sky-diffuse and ground-reflected.
 * A null `aim` is a flat panel. The result is 0 when the sun's altitude is ≤ 0.
 */
export function getPanelIrradiance(conditions: SolarConditions, aim: PanelAim | null): number {
  const { sun, weather, irradianceWPerM2 } = conditions;
  if (aim === null || irradianceWPerM2 === 0) return irradianceWPerM2;

  const altitudeRad = toRadians(sun.altitudeDeg);
  const tiltRad = toRadians(aim.tiltDeg);
  const cosTilt = Math.cos(tiltRad);
  const cosIncidence =
    Math.sin(altitudeRad) * cosTilt +
    Math.cos(altitudeRad) *
      Math.sin(tiltRad) *
      Math.cos(toRadians(sun.azimuthDeg - aim.azimuthDeg));
  const diffuseFraction = ((weather.cloudPct ?? 0) / 100) ** 2;

  const direct = ((1 - diffuseFraction) * Math.max(0, cosIncidence)) / Math.sin(altitudeRad);
  const diffuse = (diffuseFraction * (1 + cosTilt)) / 2;
  const reflected = (GROUND_ALBEDO * (1 - cosTilt)) / 2;
  return irradianceWPerM2 * (direct + diffuse + reflected);
}
