import { getPosition } from 'suncalc';
import type { Coordinates } from '../location/coordinates';
import type { SkyDirection } from '../math/vector';

/** Returns the sun's apparent position, which includes atmospheric refraction. */
export function getSunPosition(timeMs: number, { lat, lon }: Coordinates): SkyDirection {
  const { azimuth, altitude } = getPosition(new Date(timeMs), lat, lon);
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}
