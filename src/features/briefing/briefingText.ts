import type { DayOutlook } from '@/domain/power/dayOutlook';
import { getCloudTrend } from '@/domain/sun/cloudTrend';
import type { Formatter } from '@/lib/format/formatter';
import { SKY_LABELS } from '@/lib/format/skyText';

function describeWeather({ day, sky }: DayOutlook): string {
  const trend = getCloudTrend(day.slices);
  if (!sky || !trend) return 'No forecast, so this is a clear-sky estimate.';
  if (trend.changeMs === null) return `${SKY_LABELS[sky]} today.`;
  return trend.startsSunny
    ? 'A sunny start, then clouding over.'
    : 'A cloudy start, then clearing.';
}

/** Returns the briefing's body. It names a window only when `outlook` has one. */
export function describeBriefing(outlook: DayOutlook, formatter: Formatter): string {
  const { day, window } = outlook;
  if (day.sunTimes.kind === 'polarNight') return 'Polar night: the sun doesn’t rise today.';

  const peakWPerM2 = Math.max(...day.slices.map((slice) => slice.irradianceWPerM2));
  const summary = `${describeWeather(outlook)} The sun peaks at ${formatter.formatNumber(peakWPerM2)} W/m².`;
  if (!window) return summary;
  const energyText =
    window.energyWh === null ? '' : `, about ${formatter.formatEnergy(window.energyWh)}`;
  return `${summary} Best window ${formatter.formatTimeRange(window, day.tz)}${energyText}.`;
}
