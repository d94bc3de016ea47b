import { findMaxBy } from '@/domain/math/numbers';
import type { Formatter } from '@/lib/format/formatter';
import type { IrradianceSeries } from './IrradiancePlot';

/** Returns the spoken description of an irradiance chart. */
export function summarizeIrradiance(
  { slices, range }: IrradianceSeries,
  tz: string,
  formatter: Formatter,
): string {
  const peak = findMaxBy(slices, (slice) => slice.irradianceWPerM2);
  if (!peak || peak.irradianceWPerM2 === 0) return 'Sun chart. There is no sun all day.';
  const { formatNumber, formatTime, formatTimeRange } = formatter;
  return `Sun chart, ${formatTimeRange(range, tz)}. It peaks at ${formatNumber(peak.irradianceWPerM2)} watts per square metre at ${formatTime(peak.startMs, tz)}.`;
}
