import type { Stop, StopRecord, Trip } from '@/domain/trips/trip.schema';
import type { SqlConnection } from '@/services/sql/sql.types';
import { replaceRows, selectRows, upsertRows, type Table } from './table';

const TRIPS: Table<Trip> = {
  name: 'trips',
  columns: { id: 'plain', name: 'plain', status: 'plain', review: 'plain' },
};

/** Omits `notes`, so that writing a stop leaves them unchanged. */
const STOPS: Table<Stop> = {
  name: 'stops',
  columns: {
    id: 'plain',
    tripId: 'plain',
    order: 'plain',
    name: 'plain',
    lat: 'plain',
    lon: 'plain',
    tz: 'plain',
    arrive: 'plain',
    depart: 'plain',
  },
};

const STOP_RECORDS: Table<StopRecord> = {
  name: 'stops',
  columns: { ...STOPS.columns, notes: 'plain' },
};

type TripRecords = { trips: Trip[]; stops: StopRecord[] };

export async function readTripRecords(sql: SqlConnection): Promise<TripRecords> {
  return { trips: await selectRows(sql, TRIPS), stops: await selectRows(sql, STOP_RECORDS) };
}

export async function replaceTripRecords(sql: SqlConnection, records: TripRecords): Promise<void> {
  await replaceRows(sql, TRIPS, records.trips);
  await replaceRows(sql, STOP_RECORDS, records.stops);
}

export function writeTrip(sql: SqlConnection, trip: Trip): Promise<void> {
  return upsertRows(sql, TRIPS, [trip]);
}

/** Also deletes the trip's stops. */
export async function removeTrip(sql: SqlConnection, tripId: string): Promise<void> {
  await sql.runAsync('DELETE FROM trips WHERE id = ?', [tripId]);
}

/** Makes `stops` the only stops of the trip. */
export async function writeItinerary(
  sql: SqlConnection,
  tripId: string,
  stops: Stop[],
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM stops WHERE tripId = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [tripId, JSON.stringify(stops.map((stop) => stop.id))],
  );
  await upsertRows(sql, STOPS, stops);
}

export async function writeStopNotes(
  sql: SqlConnection,
  stopId: string,
  notes: string,
): Promise<void> {
  await sql.runAsync('UPDATE stops SET notes = ? WHERE id = ?', [notes, stopId]);
}
