import { toRadians } from '../math/angles';
import { findMinBy } from '../math/numbers';

const EARTH_RADIUS_KM = 6371;

/** Two positions within this distance are the same campsite. */
export const CAMPSITE_RADIUS_KM = 1;

/** Degrees; north and east are positive. */
export type Coordinates = { lat: number; lon: number };

export type ZonedCoordinates = Coordinates & { tz: string };

/** Returns the great-circle distance (haversine formula). */
export function getDistanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isSameCampsite(a: Coordinates, b: Coordinates): boolean {
  return getDistanceKm(a, b) <= CAMPSITE_RADIUS_KM;
}

export function findNearest<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  maxDistanceKm: number,
): Item | undefined {
  const nearbyItems = items.filter((item) => getDistanceKm(item, origin) <= maxDistanceKm);
  return findMinBy(nearbyItems, (item) => getDistanceKm(item, origin));
}
