import { GEAR_COLLECTIONS, listGearItems, RIG_ID_FIELDS } from '../gear/gearCollections';
import { canActivateRig } from '../gear/rigChanges';
import { getItinerary } from '../trips/itinerary';
import { findStopDateError } from '../trips/stopDates';
import { MAX_STOP_COUNT } from '../trips/trip.schema';
import type { UserRecords } from './backup.schema';

/** `subject` is the id, name or path of the record at fault. */
export type IntegrityError = {
  code: 'invalidValue' | 'duplicateId' | 'danglingId' | 'invalidRigs' | 'invalidItinerary';
  subject: string;
};

function findDuplicate(keys: readonly string[]): string | undefined {
  const seenKeys = new Set<string>();
  for (const key of keys) {
    if (seenKeys.has(key)) return key;
    seenKeys.add(key);
  }
  return undefined;
}

function findDuplicateId(records: UserRecords): IntegrityError | null {
  const { spots, gear, trips, stops, energyDays, chargingRuns } = records;
  const keyLists = [
    ...[spots, listGearItems(gear), gear.rigs, trips, stops].map((items) =>
      items.map(({ id }) => id),
    ),
    ...gear.rigs.flatMap((rig) => Object.values(RIG_ID_FIELDS).map((idField) => rig[idField])),
    chargingRuns.map(({ kind, startMs }) => `${kind} ${startMs}`),
    energyDays.map(({ date }) => date),
    ...energyDays.map(({ date, hours }) => hours.map(({ hour }) => `${date} ${hour}:00`)),
  ];
  const subject = keyLists.map(findDuplicate).find((key) => key !== undefined);
  return subject === undefined ? null : { code: 'duplicateId', subject };
}

function findDanglingId({ gear, trips, stops }: UserRecords): IntegrityError | null {
  const danglingRig = gear.rigs.find((rig) =>
    GEAR_COLLECTIONS.some((collection) =>
      rig[RIG_ID_FIELDS[collection]].some((id) => !gear[collection].some((item) => item.id === id)),
    ),
  );
  const record = danglingRig ?? stops.find(({ tripId }) => !trips.some(({ id }) => id === tripId));
  return record ? { code: 'danglingId', subject: record.name } : null;
}

/** Once a battery or a rig exists, exactly one rig is active, and it has a battery. */
function findInvalidRigs({ gear }: UserRecords): IntegrityError | null {
  if (gear.batteries.length === 0 && gear.rigs.length === 0) return null;
  const activeRigs = gear.rigs.filter((rig) => rig.active);
  const isValid = activeRigs.length === 1 && canActivateRig(activeRigs[0]);
  return isValid ? null : { code: 'invalidRigs', subject: 'gear.rigs' };
}

function findInvalidItinerary({ trips, stops }: UserRecords): IntegrityError | null {
  const invalidTrip = trips.find((trip) => {
    const itinerary = getItinerary(stops, trip.id);
    return (
      itinerary.length > MAX_STOP_COUNT ||
      itinerary.some((stop, index) => findStopDateError(stop, itinerary[index - 1]) !== null)
    );
  });
  return invalidTrip ? { code: 'invalidItinerary', subject: invalidTrip.name } : null;
}

/** Checks the rules that span several records. */
export function findIntegrityError(records: UserRecords): IntegrityError | null {
  return (
    findDuplicateId(records) ??
    findDanglingId(records) ??
    findInvalidRigs(records) ??
    findInvalidItinerary(records)
  );
}
