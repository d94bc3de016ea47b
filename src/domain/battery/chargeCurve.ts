import type { ChargePoint } from './chargeProjection';

// Every function here takes the non-empty, chronological result of `projectCharge`.

export function getLastPoint(points: readonly ChargePoint[]): ChargePoint {
  return points[points.length - 1];
}

export function getLowestSoc(points: readonly ChargePoint[]): number {
  return points.reduce((lowestSoc, point) => Math.min(lowestSoc, point.soc), 100);
}

/** Interpolates linearly, and holds the first and last value outside the curve. */
export function getSocAt(points: readonly ChargePoint[], timeMs: number): number {
  const nextIndex = points.findIndex((point) => point.timeMs >= timeMs);
  if (nextIndex === -1) return getLastPoint(points).soc;
  if (nextIndex === 0) return points[0].soc;
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.soc + (next.soc - previous.soc) * fraction;
}

export function findFirstTimeBelow(points: readonly ChargePoint[], soc: number): number | null {
  return points.find((point) => point.soc < soc)?.timeMs ?? null;
}

/** Returns when the charge first arrives at `limitSoc` from another value. */
export function findArrivalTime(points: readonly ChargePoint[], limitSoc: 0 | 100): number | null {
  const arrival = points.find(
    (point, index) => index > 0 && point.soc === limitSoc && points[index - 1].soc !== limitSoc,
  );
  return arrival?.timeMs ?? null;
}
