import type { ReactElement } from 'react';
import type { SolarDay } from '@/domain/sun/solarDay';
import { getSunPosition } from '@/domain/sun/sunPosition';
import { getDurationMs, type TimeRange } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { formatCompassBearing } from '@/lib/format/directionText';
import { formatTimeSpan } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';

type Props = { day: SolarDay; peakRanges: TimeRange[] };

export function SunTimesCard({ day: { sunTimes, tz }, peakRanges }: Props): ReactElement {
  const { formatTime, formatTimeRange } = useFormatter();
  const { spot } = useDayForecast();

  function describeEvent(timeMs: number): { subtitle: string; value: string } {
    return {
      subtitle: formatCompassBearing(getSunPosition(timeMs, spot).azimuthDeg),
      value: formatTime(timeMs, tz),
    };
  }

  return (
    <ListCard>
      {sunTimes.kind === 'polarDay' && (
        <ListRow icon="sunny-outline" title="Midnight sun" subtitle="The sun doesn’t set" />
      )}
      {sunTimes.kind === 'polarNight' && (
        <ListRow icon="moon-outline" title="Polar night" subtitle="The sun doesn’t rise" />
      )}
      {sunTimes.kind === 'normal' && (
        <ListRow icon="sunny-outline" title="Sunrise" {...describeEvent(sunTimes.sunriseMs)} />
      )}
      {peakRanges.map((range) => (
        <ListRow
          key={range.startMs}
          icon="flash-outline"
          title="Peak hours"
          subtitle={formatTimeRange(range, tz)}
          value={formatTimeSpan(getDurationMs(range))}
        />
      ))}
      {sunTimes.kind === 'normal' && (
        <ListRow icon="moon-outline" title="Sunset" {...describeEvent(sunTimes.sunsetMs)} />
      )}
    </ListCard>
  );
}
