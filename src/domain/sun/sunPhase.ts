import type { TimeRange } from '../time/timeRange';
import { getSunPathRange, type SolarDay } from './solarDay';
import type { SolarTimeline } from './solarTimeline';

export type SunPhase = {
  kind: 'day' | 'night' | 'polarDay' | 'polarNight';
  isSunUp: boolean;
  /** The day whose daylight is under way or comes next. */
  day: SolarDay;
  /** That day's sunrise to sunset, or its 24 hours when it is polar. */
  range: TimeRange;
};

/** `timeline` must hold at least today and tomorrow. */
export function getSunPhase({ yesterday, days }: SolarTimeline, nowMs: number): SunPhase {
  const [today, tomorrow] = days;
  const day =
    [yesterday, today].find((candidate) => nowMs < getSunPathRange(candidate).endMs) ?? tomorrow;
  const range = getSunPathRange(day);
  const { kind } = day.sunTimes;
  if (kind !== 'normal') return { kind, isSunUp: kind === 'polarDay', day, range };
  const isSunUp = nowMs >= range.startMs;
  return { kind: isSunUp ? 'day' : 'night', isSunUp, day, range };
}

/** Returns the daylight that is still to come: the rest of today's, or all of the next. */
export function getRemainingDaylight({ range }: SunPhase, nowMs: number): TimeRange {
  return { startMs: Math.max(nowMs, range.startMs), endMs: range.endMs };
}
