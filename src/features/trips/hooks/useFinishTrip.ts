import type { Trip } from '@/domain/trips/trip.schema';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { reportFailedWrite } from '@/lib/toast';
import { useEnergyStore, useTripStore } from '@/stores/context';
import { draftReview } from '../reviewDraft';
import { useItinerary } from './useTrip';

/** Returns a function that archives `trip` and opens its review. An existing review is kept. */
export function useFinishTrip(trip: Trip): () => Promise<void> {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const itinerary = useItinerary(trip.id);
  const notesByStopId = useTripStore((state) => state.notesByStopId);
  const saveTrip = useTripStore((state) => state.saveTrip);
  const readDays = useEnergyStore((state) => state.readDays);

  async function archiveTrip(): Promise<void> {
    const stops = itinerary.map((stop) => ({ ...stop, notes: notesByStopId[stop.id] ?? '' }));
    const energyDays = await readDays({
      firstDate: stops.at(0)?.arrive,
      lastDate: stops.at(-1)?.depart,
    });
    await saveTrip({
      ...trip,
      status: 'archived',
      review: trip.review || draftReview(stops, energyDays, formatter),
    });
  }

  return async () => {
    if (await reportFailedWrite(archiveTrip()))
      navigation.navigate('TripReview', { tripId: trip.id });
  };
}
