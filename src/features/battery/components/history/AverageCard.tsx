import { useState, type ReactElement } from 'react';
import type { EnergyDay } from '@/domain/energy/energy.schema';
import { getDailyAverage, isPartialDay } from '@/domain/energy/energyTotals';
import { createSequence } from '@/domain/math/numbers';
import { addDays } from '@/domain/time/localTime';
import { MS_PER_DAY } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { formatDatePattern } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/listText';
import { formatObservedTime } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { EnergyFlowMetrics } from '@/shared/components/EnergyFlowMetrics';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { EnergyBarChart, type EnergyBar } from './EnergyBarChart';

const RANGE_OPTIONS = [7, 30].map((value) => ({ value, label: `${value} days` }));

export function AverageCard({ recentDays }: { recentDays: EnergyDay[] }): ReactElement {
  const { formatDate, formatDateWithWeekday } = useFormatter();
  const { today } = useDayForecast();
  const [dayCount, setDayCount] = useState(7);

  const bars = createSequence(1 - dayCount, 0).map((dayOffset): EnergyBar => {
    const date = addDays(today, dayOffset);
    const day = recentDays.find((candidate) => candidate.date === date);
    const weeklyLabel = dayOffset % 7 === 0 ? formatDate(date) : undefined;
    return {
      title: formatDateWithWeekday(date),
      axisLabel: dayCount === 7 ? formatDatePattern(date, 'ccc') : weeklyLabel,
      totals: day,
      isFaded: day && isPartialDay(day),
    };
  });
  const average = getDailyAverage(bars.flatMap((bar) => bar.totals ?? []));

  return (
    <Card>
      <CardHeader
        title="Daily average"
        trailing={
          <SegmentedControl
            isCompact
            label="Range"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        }
      />
      <EnergyFlowMetrics flow={average} />
      <Caption>
        {average
          ? joinDetails(
              `${average.observedMs < MS_PER_DAY ? 'Scaled up from' : 'From'} ${formatObservedTime(average.observedMs)}`,
              !average.isTypical && 'not a typical day',
            )
          : `Nothing observed in the last ${dayCount} days`}
      </Caption>
      <EnergyBarChart bars={bars} />
    </Card>
  );
}
