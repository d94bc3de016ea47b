import { addDays, countDaysBetween } from '../time/localTime';
import { MAX_NIGHT_COUNT, type Stop, type StopDates } from './trip.schema';

export type StopDateError =
  { code: 'reversed' | 'tooLong' } | { code: 'overlapsPrevious' | 'overlapsNext'; otherStop: Stop };

export function countNights({ arrive, depart }: StopDates): number {
  return countDaysBetween(arrive, depart);
}

export function shiftDates<Dates extends StopDates>(dates: Dates, dayCount: number): Dates {
  return {
    ...dates,
    arrive: addDays(dates.arrive, dayCount),
    depart: addDays(dates.depart, dayCount),
  };
}

/** A stop may arrive on the day that the previous one departs. */
export function findStopDateError(
  dates: StopDates,
  previousStop?: Stop,
  nextStop?: Stop,
): StopDateError | null {
  if (previousStop && dates.arrive < previousStop.depart) {
    return { code: 'overlapsPrevious', otherStop: previousStop };
  }
  if (dates.depart < dates.arrive) return { code: 'reversed' };
  if (countNights(dates) > MAX_NIGHT_COUNT) return { code: 'tooLong' };
  if (nextStop && dates.depart > nextStop.arrive)
    return { code: 'overlapsNext', otherStop: nextStop };
  return null;
}
