import type { ReactElement } from 'react';
import type { EnergyDay } from '@/domain/energy/energy.schema';
import { isPartialDay } from '@/domain/energy/energyTotals';
import { formatObservedTime } from '@/lib/format/timeText';
import { Badge } from '@/shared/components/Badge';

export function PartialDayBadge({ day }: { day: EnergyDay }): ReactElement | null {
  if (!isPartialDay(day)) return null;
  return <Badge tone="warning" label={`Partial: ${formatObservedTime(day.observedMs)}`} />;
}
