import type { StopRecord, Trip } from '@/domain/trips/trip.schema';
import { createSerialId } from '../fakes/ids.fake';
import { BIRDSVILLE, CLAYTON, MARREE, MUNGERANNIE, WINDORAH, type Campsite } from './campsites';

type StopPlan = Campsite & Pick<StopRecord, 'arrive' | 'depart'> & { notes?: string };

export type TripRecords = { trip: Trip; stops: StopRecord[] };

export function createTripRecords(
  serial: number,
  trip: Pick<Trip, 'name' | 'status'> & Partial<Trip>,
  plans: StopPlan[],
): TripRecords {
  const tripId = createSerialId(serial * 1000);
  return {
    trip: { id: tripId, review: null, ...trip },
    stops: plans.map((plan, order) => ({
      id: createSerialId(serial * 1000 + order + 1),
      tripId,
      order,
      notes: '',
      ...plan,
    })),
  };
}

export const BIRDSVILLE_TRACK = createTripRecords(
  1,
  { name: 'Birdsville Track', status: 'active' },
  [
    {
      ...BIRDSVILLE,
      arrive: '2027-06-30',
      depart: '2027-07-03',
      notes: 'Gums shade the river side after 3 pm.',
    },
    { ...MUNGERANNIE, arrive: '2027-07-03', depart: '2027-07-07' },
    { ...CLAYTON, arrive: '2027-07-07', depart: '2027-07-18' },
    { ...MARREE, arrive: '2027-07-18', depart: '2027-07-20' },
  ],
);

export const CHANNEL_COUNTRY = createTripRecords(
  2,
  {
    name: 'Channel Country',
    status: 'archived',
    review:
      'Cold mornings and big skies. The blanket alone kept the fridge going, except for one grey day on the Cooper.',
  },
  [
    {
      ...WINDORAH,
      arrive: '2027-06-04',
      depart: '2027-06-09',
      notes: 'Camp east of the bridge for morning sun.',
    },
    {
      ...BIRDSVILLE,
      arrive: '2027-06-09',
      depart: '2027-06-12',
      notes: 'The town common has no shade, and a tap by the gate.',
    },
  ],
);
