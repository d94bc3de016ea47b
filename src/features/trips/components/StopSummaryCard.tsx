import type { ReactElement } from 'react';
import { countNights } from '@/domain/trips/stopDates';
import { useForecastBadge } from '@/hooks/useForecastBadge';
import { formatAim, formatCoordinates } from '@/lib/format/directionText';
import { formatCount, joinDetails } from '@/lib/format/listText';
import { formatZoneWithOffset } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Badge } from '@/shared/components/Badge';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { Headline } from '@/shared/components/Headline';
import { Hint } from '@/shared/components/Hint';
import { SplitRow } from '@/shared/components/SplitRow';
import { useLeadingDay } from '../hooks/useLeadingDay';
import type { StopView } from '../hooks/useTripOutlook';
import { StopMetrics } from './StopMetrics';

export function StopSummaryCard({ view }: { view: StopView }): ReactElement {
  const { formatDate, formatDateRange, formatTimeRange } = useFormatter();
  const { stop } = view;
  const forecastBadge = useForecastBadge(stop, view.hasForecast);
  const { day, window } = useLeadingDay(view);

  if (view.timing === 'past') {
    return (
      <Card isHighlighted>
        <Headline
          title={formatDateRange(stop.arrive, stop.depart)}
          subtitle={joinDetails(formatCount(countNights(stop), 'night'), formatCoordinates(stop))}
        />
      </Card>
    );
  }
  return (
    <Card isHighlighted>
      <SplitRow trailing={<Badge {...forecastBadge} />}>
        <Caption>Best window, {formatDate(day.date)}</Caption>
      </SplitRow>
      <Headline
        title={window ? formatTimeRange(window, stop.tz) : 'The sun doesn’t rise'}
        subtitle={formatZoneWithOffset(stop.tz, day.sunTimes.solarNoonMs)}
      />
      <StopMetrics view={view} />
      {window && <Hint icon="compass-outline" text={`Face ${formatAim(window.aim)}`} />}
    </Card>
  );
}
