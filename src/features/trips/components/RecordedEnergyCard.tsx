import type { ReactElement } from 'react';
import { getChargeWh, sumTotals } from '@/domain/energy/energyTotals';
import type { LocalDate } from '@/domain/time/localTime';
import { useEnergyDays } from '@/hooks/useEnergyDays';
import { formatObservedTime } from '@/lib/format/timeText';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { EnergyFlowMetrics } from '@/shared/components/EnergyFlowMetrics';

type Props = { firstDate: LocalDate; lastDate: LocalDate };

/** Renders nothing when no energy was recorded on those dates. */
export function RecordedEnergyCard(dates: Props): ReactElement | null {
  const totals = sumTotals(useEnergyDays(dates).data ?? []);
  if (totals.observedMs === 0) return null;
  return (
    <Card>
      <CardHeader
        title="Recorded energy"
        trailing={<Caption>{formatObservedTime(totals.observedMs)}</Caption>}
      />
      <EnergyFlowMetrics flow={{ chargeWh: getChargeWh(totals), drawWh: totals.drawWh }} />
    </Card>
  );
}
