import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  readTripRecords,
  removeTrip,
  writeItinerary,
  writeStopNotes,
  writeTrip,
} from '@/database/trip.repository';
import { removeRecord, upsertRecord } from '@/domain/records/records';
import { getItinerary } from '@/domain/trips/itinerary';
import type { Stop, Trip } from '@/domain/trips/trip.schema';
import { createSerialQueue } from '@/lib/serialQueue';
import type { StoreDependencies } from './store.types';

type TripState = {
  trips: Trip[];
  /** The stops of every trip. */
  stops: Stop[];
  notesByStopId: Record<string, string | undefined>;
  loadState: () => Promise<void>;
  saveTrip: (trip: Trip) => Promise<void>;
  deleteTrip: (tripId: string) => Promise<void>;
  /** Applies a pure change to a trip's ordered stops, then renumbers and stores them. */
  changeItinerary: (tripId: string, applyChange: (itinerary: Stop[]) => Stop[]) => Promise<void>;
  saveNotes: (stopId: string, notes: string) => Promise<void>;
};

export type TripStore = StoreApi<TripState>;

export function createTripStore({ database }: StoreDependencies): TripStore {
  const enqueueTask = createSerialQueue();
  return createStore<TripState>((set, get) => {
    function listOtherTripStops(tripId: string): Stop[] {
      return get().stops.filter((stop) => stop.tripId !== tripId);
    }

    return {
      trips: [],
      stops: [],
      notesByStopId: {},
      async loadState() {
        const { trips, stops } = await database.runTransaction(readTripRecords);
        set({
          trips,
          stops: stops.map(({ notes, ...stop }) => stop),
          notesByStopId: Object.fromEntries(stops.map(({ id, notes }) => [id, notes])),
        });
      },
      async saveTrip(trip) {
        await database.runTransaction((sql) => writeTrip(sql, trip));
        set({ trips: upsertRecord(get().trips, trip) });
      },
      async deleteTrip(tripId) {
        await database.runTransaction((sql) => removeTrip(sql, tripId));
        set({ trips: removeRecord(get().trips, tripId), stops: listOtherTripStops(tripId) });
      },
      changeItinerary: (tripId, applyChange) =>
        enqueueTask(async () => {
          const changedStops = applyChange(getItinerary(get().stops, tripId));
          const itinerary = changedStops.map((stop, order) => ({ ...stop, order }));
          await database.runTransaction((sql) => writeItinerary(sql, tripId, itinerary));
          set({ stops: [...listOtherTripStops(tripId), ...itinerary] });
        }),
      async saveNotes(stopId, notes) {
        await database.runTransaction((sql) => writeStopNotes(sql, stopId, notes));
        set({ notesByStopId: { ...get().notesByStopId, [stopId]: notes } });
      },
    };
  });
}
