import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SkyDirection } from '@/domain/math/vector';
import { findPeakRanges, hasClearSkyEstimate } from '@/domain/sun/sliceSummary';
import { getSolarConditions } from '@/domain/sun/solarConditions';
import { filterOverlapping } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useDayOutlook } from '@/hooks/useDayOutlook';
import { useNow } from '@/hooks/useNow';
import { useSunPhase } from '@/hooks/useSunPhase';
import { formatAngle, formatDirectionName } from '@/lib/format/directionText';
import { joinDetails } from '@/lib/format/listText';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Badge } from '@/shared/components/Badge';
import { Caption } from '@/shared/components/Caption';
import { Figure } from '@/shared/components/Figure';
import { Screen } from '@/shared/components/Screen';
import { SplitRow } from '@/shared/components/SplitRow';
import { StackHeader } from '@/shared/components/StackHeader';
import { SunPathChart } from '../components/SunPathChart';
import { SunTimesCard } from '../components/SunTimesCard';

function describeSun({ azimuthDeg, altitudeDeg }: SkyDirection): string {
  if (altitudeDeg <= 0) return 'sun below the horizon';
  return `sun ${formatAngle(altitudeDeg)} high in the ${formatDirectionName(azimuthDeg)}`;
}

export function SunPathScreen(): ReactElement {
  const { formatNumber, formatTime } = useFormatter();
  const { spot, today, timeline, getWeather } = useDayForecast();
  const { kind, day, range } = useSunPhase();
  const { window } = useDayOutlook(day);
  const nowMs = useNow();
  const [scrubTimeMs, setScrubTimeMs] = useState<number | null>(null);

  const slices = filterOverlapping(timeline.slices, range);
  const peakRanges = findPeakRanges(slices);
  const timeMs = scrubTimeMs ?? (kind === 'night' ? day.sunTimes.solarNoonMs : nowMs);
  const { sun, irradianceWPerM2 } = getSolarConditions(timeMs, spot, getWeather);

  return (
    <Screen header={<StackHeader title="Sun path" />}>
      <View>
        <Caption>
          {joinDetails(
            day.date > today && 'Tomorrow',
            formatTime(timeMs, spot.tz),
            describeSun(sun),
          )}
        </Caption>
        <SplitRow
          trailing={hasClearSkyEstimate(slices) && <Badge label={CLEAR_SKY_LABEL} tone="warning" />}
        >
          <Figure variant="headline" value={formatNumber(irradianceWPerM2)} unit="W/m²" />
        </SplitRow>
      </View>
      <SunPathChart
        series={{ slices, range, window, marker: { timeMs, irradianceWPerM2 } }}
        peakRanges={peakRanges}
        tz={spot.tz}
        onScrub={setScrubTimeMs}
      />
      <SunTimesCard day={day} peakRanges={peakRanges} />
    </Screen>
  );
}
