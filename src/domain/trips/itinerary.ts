import { isSameCampsite } from '../location/coordinates';
import { upsertRecord } from '../records/records';
import { countDaysBetween } from '../time/localTime';
import { shiftDates } from './stopDates';
import type { Stop } from './trip.schema';

/** Returns the stops of one trip, in order. */
export function getItinerary(stops: readonly Stop[], tripId: string): Stop[] {
  return stops.filter((stop) => stop.tripId === tripId).sort((a, b) => a.order - b.order);
}

/** Appends or replaces `stop`, and postpones the later stops by the days that it overlaps them. */
export function saveItineraryStop(itinerary: readonly Stop[], stop: Stop): Stop[] {
  const stops = upsertRecord(itinerary, stop);
  const stopIndex = stops.indexOf(stop);
  const nextArrival = stops.at(stopIndex + 1)?.arrive ?? stop.depart;
  const overlapDays = Math.max(0, countDaysBetween(nextArrival, stop.depart));
  return stops.map((other, index) => (index > stopIndex ? shiftDates(other, overlapDays) : other));
}

/** Swaps the stops at `index` and `index + 1`. Each keeps its nights, and the pair its dates. */
export function swapWithNextStop(itinerary: readonly Stop[], index: number): Stop[] {
  const [first, second] = itinerary.slice(index);
  return [
    ...itinerary.slice(0, index),
    shiftDates(second, countDaysBetween(second.arrive, first.arrive)),
    shiftDates(first, countDaysBetween(first.depart, second.depart)),
    ...itinerary.slice(index + 2),
  ];
}

/** Returns the stops of any trip within 1 km of `stop` that precede it, latest first. */
export function listEarlierVisits(stops: readonly Stop[], stop: Stop): Stop[] {
  return stops
    .filter((other) => other.id !== stop.id && other.arrive <= stop.arrive)
    .filter((other) => isSameCampsite(other, stop))
    .sort((a, b) => countDaysBetween(a.arrive, b.arrive));
}
