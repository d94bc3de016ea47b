import type { SolarDay } from '@/domain/sun/solarDay';
import { getMidpointMs, type TimeRange } from '@/domain/time/timeRange';
import { formatDatePattern } from '@/lib/format/formatter';

/** Returns a weekday label for each day whose middle is within `range`. */
export function getWeekdayTicks(
  days: readonly SolarDay[],
  range: TimeRange,
): { timeMs: number; label: string }[] {
  return days
    .map((day) => ({ timeMs: getMidpointMs(day), label: formatDatePattern(day.date, 'ccc') }))
    .filter(({ timeMs }) => timeMs >= range.startMs && timeMs <= range.endMs);
}
