import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE, type TimeRange } from './timeRange';
import { getUtcOffsetMs } from './timeZone';

/** A calendar date as `YYYY-MM-DD`, which sorts chronologically as text. */
export type LocalDate = string;

function toWallClockMs(timeMs: number, tz: string): number {
  return timeMs + getUtcOffsetMs(timeMs, tz);
}

function toLocalDate(wallClockMs: number): LocalDate {
  return new Date(wallClockMs).toISOString().slice(0, 10);
}

export function getLocalDate(timeMs: number, tz: string): LocalDate {
  return toLocalDate(toWallClockMs(timeMs, tz));
}

/** Returns the wall-clock time as whole minutes after 00:00. */
export function getMinuteOfDay(timeMs: number, tz: string): number {
  return Math.floor(toWallClockMs(timeMs, tz) / MS_PER_MINUTE) % MINUTES_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/**
 * Converts a wall-clock time to epoch milliseconds. A time that daylight saving skips moves
 * forward, and one that it repeats resolves to the first occurrence.
 */
export function getTimeAtMinute(date: LocalDate, minuteOfDay: number, tz: string): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MS_PER_MINUTE;
  const candidatesMs = [
    wallClockMs - getUtcOffsetMs(wallClockMs - MS_PER_DAY, tz),
    wallClockMs - getUtcOffsetMs(wallClockMs + MS_PER_DAY, tz),
  ];
  return (
    candidatesMs.find((timeMs) => toWallClockMs(timeMs, tz) === wallClockMs) ?? candidatesMs[0]
  );
}

/** Returns midnight to midnight, which is 23 or 25 hours when daylight saving changes. */
export function getDayRange(date: LocalDate, tz: string): TimeRange {
  return {
    startMs: getTimeAtMinute(date, 0, tz),
    endMs: getTimeAtMinute(date, MINUTES_PER_DAY, tz),
  };
}
