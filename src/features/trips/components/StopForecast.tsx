import type { ReactElement } from 'react';
import type { Stop } from '@/domain/trips/trip.schema';
import { LoadingCard } from '@/shared/components/LoadingCard';
import { useTripOutlook } from '../hooks/useTripOutlook';
import { RecordedEnergyCard } from './RecordedEnergyCard';
import { StopBatteryCard } from './StopBatteryCard';
import { StopDayList } from './StopDayList';
import { StopSummaryCard } from './StopSummaryCard';

/** A coming stop's sun and battery outlook, or what was recorded at a past one. */
export function StopForecast({ stop }: { stop: Stop }): ReactElement {
  const view = useTripOutlook(stop.tripId)?.stops.find(
    (candidate) => candidate.stop.id === stop.id,
  );
  if (!view) return <LoadingCard />;
  return (
    <>
      <StopSummaryCard view={view} />
      {view.timing === 'past' ? (
        <RecordedEnergyCard firstDate={stop.arrive} lastDate={stop.depart} />
      ) : (
        <>
          <StopBatteryCard view={view} />
          <StopDayList days={view.days} />
        </>
      )}
    </>
  );
}
