import { useState, type ReactElement } from 'react';
import type { StopOutlook } from '@/domain/trips/stopOutlook';
import { useFormatter } from '@/lib/format/useFormatter';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListCard';
import { OutlookRow } from '@/shared/components/OutlookRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useStopDayOutlook } from '../hooks/useStopDayOutlook';

const PAGE_SIZE = 7;

export function StopDayList({ days }: Pick<StopOutlook, 'days'>): ReactElement {
  const { formatDateWithWeekday } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const getOutlook = useStopDayOutlook();
  const outlooks = days.slice(0, visibleCount).map(getOutlook);
  const maxEnergyWh = Math.max(...outlooks.map((outlook) => outlook.energyWh ?? 0));
  return (
    <>
      <SectionTitle title="Day by day" />
      <ListCard>
        {outlooks.map((outlook) => (
          <OutlookRow
            key={outlook.day.date}
            title={formatDateWithWeekday(outlook.day.date)}
            outlook={outlook}
            maxEnergyWh={maxEnergyWh}
          />
        ))}
        {days.length > visibleCount && (
          <Button
            variant="plain"
            label="Show more days"
            onPress={() => setVisibleCount(2 * visibleCount)}
          />
        )}
      </ListCard>
    </>
  );
}
