import { magvar } from 'magvar';
import type { Coordinates } from '../location/coordinates';

/** Returns magnetic declination at sea level (WMM2025); east of true north is positive. */
export function getDeclinationDeg(timeMs: number, { lat, lon }: Coordinates): number {
  return magvar(lat, lon, 0, new Date(timeMs));
}
