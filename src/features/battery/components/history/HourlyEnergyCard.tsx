import { useCallback, type ReactElement } from 'react';
import type { EnergyDay } from '@/domain/energy/energy.schema';
import { getChargeWh } from '@/domain/energy/energyTotals';
import { createSequence } from '@/domain/math/numbers';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { EnergyFlowMetrics } from '@/shared/components/EnergyFlowMetrics';
import { useEnergyStore } from '@/stores/context';
import { EnergyBarChart } from './EnergyBarChart';
import { PartialDayBadge } from './PartialDayBadge';

export function HourlyEnergyCard({ day }: { day: EnergyDay }): ReactElement {
  const { formatHourLabel } = useFormatter();
  const readHours = useEnergyStore((state) => state.readHours);
  const { data: hours } = useHistoryQuery(
    useCallback(() => readHours(day.date), [readHours, day.date]),
  );
  const bars = createSequence(0, 23).map((hour) => ({
    title: formatHourLabel(hour * 60),
    axisLabel: hour % 6 === 0 ? formatHourLabel(hour * 60) : undefined,
    totals: hours?.find((candidate) => candidate.hour === hour),
  }));

  return (
    <Card>
      <CardHeader title="By the hour" trailing={<PartialDayBadge day={day} />} />
      <EnergyFlowMetrics flow={{ chargeWh: getChargeWh(day), drawWh: day.drawWh }} />
      <EnergyBarChart bars={bars} />
    </Card>
  );
}
