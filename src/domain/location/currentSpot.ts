import { CAMPSITE_RADIUS_KM, findNearest } from './coordinates';
import type { Position, Spot } from './spot.schema';

export type CurrentSpot = Position & { savedSpot: Spot | null };

/** Attaches the saved spot within 1 km of `position`, whose time zone then applies. */
export function resolveCurrentSpot(position: Position, spots: readonly Spot[]): CurrentSpot {
  const savedSpot = findNearest(spots, position, CAMPSITE_RADIUS_KM) ?? null;
  return { ...position, tz: savedSpot?.tz ?? position.tz, savedSpot };
}
