import type { ReactElement } from 'react';
import type { BatteryOutlook } from '@/domain/advice/batteryOutlook';
import { hasClearSkyEstimate } from '@/domain/sun/sliceSummary';
import { filterOverlapping, mergeRanges } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { ChargeChart } from '@/shared/components/charts/ChargeChart';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { getWeekdayTicks } from '@/shared/components/charts/weekdayTicks';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';

type Props = { outlook: BatteryOutlook; warningSoc: number };

export function WeekChargeCard({ outlook, warningSoc }: Props): ReactElement {
  const { formatNumber } = useFormatter();
  const { spot, timeline } = useDayForecast();
  const { forecast, overcast } = outlook;
  const estimatedDays = timeline.days.filter((day) =>
    hasClearSkyEstimate(filterOverlapping(day.slices, outlook)),
  );

  return (
    <Card>
      <MetricRow>
        <Metric label="Now" value={formatNumber(forecast.points[0].soc)} unit="%" />
        <Metric label="Lowest" value={formatNumber(forecast.lowestSoc)} unit="%" />
        <Metric label="If overcast" value={formatNumber(overcast.lowestSoc)} unit="%" />
      </MetricRow>
      <ChargeChart
        size="large"
        points={forecast.points}
        comparisonPoints={overcast.points}
        warningSoc={warningSoc}
        tz={spot.tz}
        ticks={getWeekdayTicks(timeline.days, outlook)}
        shadedRanges={mergeRanges(estimatedDays)}
      />
      <ChartLegend
        entries={[
          { label: 'Expected', color: forecast.lowAtMs === null ? 'success' : 'danger' },
          { label: 'Overcast all week', color: 'textSecondary' },
          { label: CLEAR_SKY_LABEL, color: 'controlTrack', isHidden: !outlook.isClearSkyEstimate },
        ]}
      />
    </Card>
  );
}
