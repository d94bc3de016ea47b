import type { ReactElement } from 'react';
import { getBatteryTracker } from '@/domain/battery/batteryTracker';
import { getLastPoint } from '@/domain/battery/chargeCurve';
import { useBatteryProjection } from '@/hooks/useBatteryProjection';
import { useDayForecast } from '@/hooks/useDayForecast';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useFormatter } from '@/lib/format/useFormatter';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { ChargeChart } from '@/shared/components/charts/ChargeChart';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import { TrackerCard } from '@/shared/components/TrackerCard';
import type { StopView } from '../hooks/useTripOutlook';

/** The live tracker at today's stop, and the projected charge at any other. */
export function StopBatteryCard({
  view: { stop, timing, charge },
}: {
  view: StopView;
}): ReactElement | null {
  const { formatNumber, formatDateWithWeekday } = useFormatter();
  const { timeline } = useDayForecast();
  const { bank } = usePowerSystem();
  const projection = useBatteryProjection();

  if (timing === 'current' && projection) {
    return (
      <TrackerCard
        tracker={getBatteryTracker(projection.model, timeline, projection.start)}
        tz={stop.tz}
        isLive={projection.isLive}
      />
    );
  }
  if (!charge || !bank) return null;

  const [arrival] = charge.points;
  const departure = getLastPoint(charge.points);
  return (
    <Card>
      <CardHeader
        title="Battery"
        trailing={
          charge.isLow ? (
            <Badge tone="danger" icon="alert-circle" label="Runs low here" />
          ) : (
            <Badge tone="success" icon="checkmark-circle" label="Lasts the stay" />
          )
        }
      />
      <MetricRow>
        <Metric label="On arrival" value={formatNumber(arrival.soc)} unit="%" />
        <Metric label="Lowest" value={formatNumber(charge.lowestSoc)} unit="%" />
        <Metric label="On leaving" value={formatNumber(departure.soc)} unit="%" />
      </MetricRow>
      {charge.points.length > 1 && (
        <ChargeChart
          points={charge.points}
          warningSoc={bank.warningSoc}
          tz={stop.tz}
          ticks={[
            { timeMs: arrival.timeMs, label: formatDateWithWeekday(stop.arrive) },
            { timeMs: departure.timeMs, label: formatDateWithWeekday(stop.depart) },
          ]}
        />
      )}
    </Card>
  );
}
