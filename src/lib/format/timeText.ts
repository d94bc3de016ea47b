import { FixedOffsetZone } from 'luxon';
import { countDaysBetween, getLocalDate, type LocalDate } from '@/domain/time/localTime';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/timeRange';
import { getUtcOffsetMs } from '@/domain/time/timeZone';
import { formatDatePattern, NO_BREAK_SPACE, type Formatter } from './formatter';

/** "45 min", "3 h" or "10 h 45 min". */
export function formatTimeSpan(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (totalMinutes === 0) return 'under 1 min';
  const hoursText = `${hours}${NO_BREAK_SPACE}h`;
  const minutesText = `${minutes}${NO_BREAK_SPACE}min`;
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** "20 min observed" or "3 h observed". Hours round down, so a partial day never reads 24 h. */
export function formatObservedTime(observedMs: number): string {
  const hours = Math.floor(Math.round(observedMs / MS_PER_MINUTE) / 60);
  return `${hours > 0 ? `${hours} h` : formatTimeSpan(observedMs)} observed`;
}

/** " 2026" for a date outside the year of `today`; otherwise empty. */
export function formatYearSuffix(date: LocalDate, today: LocalDate): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? '' : ` ${year}`;
}

/** "just now", "6 min ago", "3 h ago" or "4 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MS_PER_MINUTE) return 'just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < 2 * MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return `${Math.floor(ageMs / MS_PER_DAY)} days ago`;
}

/** "Yesterday", "Today" or "Tomorrow"; undefined for any other date. */
export function findRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  return ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1];
}

export function formatDayName(date: LocalDate, today: LocalDate): string {
  return findRelativeDayName(date, today) ?? formatDatePattern(date, 'cccc');
}

/** "today at 9 pm", "on Saturday at 5 am" or "next Thursday at 5 am", for a time within a week. */
export function formatDayAndTime(
  timeMs: number,
  nowMs: number,
  tz: string,
  formatter: Formatter,
): string {
  const date = getLocalDate(timeMs, tz);
  const today = getLocalDate(nowMs, tz);
  const preposition = countDaysBetween(today, date) < 7 ? 'on' : 'next';
  const dayText =
    findRelativeDayName(date, today)?.toLowerCase() ??
    `${preposition} ${formatDayName(date, today)}`;
  return `${dayText} at ${formatter.formatShortTime(timeMs, tz)}`;
}

/** "Adelaide time" for `Australia/Adelaide`. A fixed offset is returned as it is. */
export function formatZoneName(tz: string): string {
  return tz.includes('/') ? `${tz.replace(/^.*\//, '').replaceAll('_', ' ')} time` : tz;
}

/** "Adelaide time, UTC+9:30". */
export function formatZoneWithOffset(tz: string, timeMs: number): string {
  if (!tz.includes('/')) return tz;
  const offsetMinutes = getUtcOffsetMs(timeMs, tz) / MS_PER_MINUTE;
  return `${formatZoneName(tz)}, ${FixedOffsetZone.instance(offsetMinutes).name}`;
}
