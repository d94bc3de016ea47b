import { isNearlyFlat, type PanelAim } from '@/domain/aim/panelAim';
import type { Coordinates } from '@/domain/location/coordinates';
import { normalizeBearing } from '@/domain/math/angles';
import { NO_BREAK_SPACE } from './formatter';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const DIRECTION_NAMES = 'north north-east east south-east south south-west west north-west'.split(
  ' ',
);

/** Indexed by a plan's `aimCount`. */
export const AIM_PLAN_NAMES = ['Lying flat', 'Aimed once', 'Aimed twice', 'Aimed three times'];

function selectSector(names: readonly string[], bearingDeg: number): string {
  return names[Math.round((normalizeBearing(bearingDeg) / 360) * names.length) % names.length];
}

/** Rounds before it wraps, so 359.7 reads "0°" and never "360°". */
export function formatBearing(bearingDeg: number): string {
  return `${normalizeBearing(Math.round(bearingDeg))}°`;
}

export function formatAngle(angleDeg: number): string {
  return `${Math.round(angleDeg)}°`;
}

/** "37° NE". */
export function formatCompassBearing(bearingDeg: number): string {
  return `${formatBearing(bearingDeg)} ${selectSector(COMPASS_POINTS, bearingDeg)}`;
}

/** "north-east". */
export function formatDirectionName(bearingDeg: number): string {
  return selectSector(DIRECTION_NAMES, bearingDeg);
}

/** "5° N, tilt 49°", or "straight up" for a nearly flat panel. */
export function formatAim(aim: PanelAim): string {
  if (isNearlyFlat(aim)) return 'straight up';
  return `${formatCompassBearing(aim.azimuthDeg)}, tilt${NO_BREAK_SPACE}${formatAngle(aim.tiltDeg)}`;
}

/** "25.9000° S, 139.3500° E". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}
