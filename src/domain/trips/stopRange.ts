import { getSunTimes } from '../sun/sunTimes';
import { getDayRange, getLocalDate, getTimeAtMinute } from '../time/localTime';
import type { TimeRange } from '../time/timeRange';
import type { Stop } from './trip.schema';

const NOON_MINUTE = 12 * 60;

/** Returns local noon on arrival to local noon on departure, or to sunset for a one-day stop. */
export function getStopRange(stop: Stop): TimeRange {
  const { arrive, depart, tz } = stop;
  const startMs = getTimeAtMinute(arrive, NOON_MINUTE, tz);
  if (depart > arrive) return { startMs, endMs: getTimeAtMinute(depart, NOON_MINUTE, tz) };
  const sunTimes = getSunTimes(arrive, stop);
  const endMs = sunTimes.kind === 'normal' ? sunTimes.sunsetMs : getDayRange(arrive, tz).endMs;
  return { startMs, endMs: Math.max(startMs, endMs) };
}

/** Returns the stop whose dates include today. On a travel day, it changes when a stop ends. */
export function findTodaysStop(itinerary: readonly Stop[], nowMs: number): Stop | undefined {
  const stops = itinerary.filter(({ arrive, depart, tz }) => {
    const today = getLocalDate(nowMs, tz);
    return arrive <= today && today <= depart;
  });
  return stops.find((stop) => nowMs < getStopRange(stop).endMs) ?? stops.at(-1);
}
