import { getCloudTrend } from '@/domain/sun/cloudTrend';
import type { SolarSlice } from '@/domain/sun/solarDay';
import { getRemainingDaylight, type SunPhase } from '@/domain/sun/sunPhase';
import { filterOverlapping } from '@/domain/time/timeRange';
import type { Formatter } from '@/lib/format/formatter';
import { formatTimeSpan } from '@/lib/format/timeText';

function describeDaylight(
  phase: SunPhase,
  slices: readonly SolarSlice[],
  nowMs: number,
  { formatShortTime }: Formatter,
): string {
  const { tz, sunTimes } = phase.day;
  const endText =
    phase.kind === 'day' ? `until ${formatShortTime(phase.range.endMs, tz)}` : 'all day';
  const trend = getCloudTrend(filterOverlapping(slices, getRemainingDaylight(phase, nowMs)));
  if (!trend) {
    return nowMs < sunTimes.solarNoonMs
      ? `Sun is strongest at ${formatShortTime(sunTimes.solarNoonMs, tz)}`
      : `Sun is up ${endText}`;
  }
  if (trend.changeMs === null) {
    return trend.startsSunny ? `Good sun ${endText}` : 'Cloudy for the rest of the day';
  }
  const changeTime = formatShortTime(trend.changeMs, tz);
  return trend.startsSunny
    ? `Good sun until ${changeTime}, then clouding over`
    : `Cloudy until ${changeTime}, then clearing`;
}

/** Returns the one-line outlook under Today's headline figure. */
export function describeSunOutlook(
  phase: SunPhase,
  slices: readonly SolarSlice[],
  nowMs: number,
  formatter: Formatter,
): string {
  switch (phase.kind) {
    case 'polarNight':
      return 'Polar night.\nThe sun doesn’t rise';
    case 'night':
      return `Sun is down.\nSunrise in ${formatTimeSpan(phase.range.startMs - nowMs)}`;
    case 'polarDay':
      return `Midnight sun.\n${describeDaylight(phase, slices, nowMs, formatter)}`;
    case 'day':
      return describeDaylight(phase, slices, nowMs, formatter);
  }
}
