import { useShallow } from 'zustand/react/shallow';
import { getItinerary } from '@/domain/trips/itinerary';
import type { Stop, Trip } from '@/domain/trips/trip.schema';
import { useTripStore } from '@/stores/context';

/** Returns undefined once the trip is deleted, while its screen closes. */
export function useTrip(tripId: string): Trip | undefined {
  return useTripStore((state) => state.trips.find(({ id }) => id === tripId));
}

export function useItinerary(tripId: string): Stop[] {
  return useTripStore(useShallow((state) => getItinerary(state.stops, tripId)));
}
