import type { SolarDay } from '../sun/solarDay';
import { getTimeAtMinute } from '../time/localTime';
import { MS_PER_MINUTE } from '../time/timeRange';

const POLAR_BRIEFING_MINUTE = 7 * 60;

type BriefingTime = { day: SolarDay; timeMs: number };

function getBriefingTimeMs({ date, tz, sunTimes }: SolarDay, offsetMinutes: number): number {
  if (sunTimes.kind !== 'normal') return getTimeAtMinute(date, POLAR_BRIEFING_MINUTE, tz);
  return sunTimes.sunriseMs - offsetMinutes * MS_PER_MINUTE;
}

/** Returns the earliest briefing of `days` that is after `nowMs`. */
export function getNextBriefing(
  days: readonly SolarDay[],
  offsetMinutes: number,
  nowMs: number,
): BriefingTime {
  const briefing = days
    .map((day) => ({ day, timeMs: getBriefingTimeMs(day, offsetMinutes) }))
    .find(({ timeMs }) => timeMs > nowMs);
  if (!briefing) throw new RangeError(`days has no briefing after nowMs ${nowMs}`);
  return briefing;
}
