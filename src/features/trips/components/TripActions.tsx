import { useState, type ReactElement } from 'react';
import type { Trip } from '@/domain/trips/trip.schema';
import { reportFailedWrite } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useTripStore } from '@/stores/context';
import { useFinishTrip } from '../hooks/useFinishTrip';
import { ReorderSheet } from './ReorderSheet';
import { TripNameSheet } from './TripNameSheet';

type Props = { trip: Trip; stopCount: number };

export function TripActions({ trip, stopCount }: Props): ReactElement {
  const saveTrip = useTripStore((state) => state.saveTrip);
  const finishTrip = useFinishTrip(trip);
  const [openSheet, setOpenSheet] = useState<'rename' | 'reorder' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function startTrip(): void {
    reportFailedWrite(saveTrip({ ...trip, status: 'active' }));
  }

  return (
    <>
      {trip.status === 'planned' && stopCount > 0 && (
        <Button label="Start trip" onPress={startTrip} />
      )}
      <ListCard>
        {stopCount > 1 && (
          <ListRow
            icon="swap-vertical"
            tone="neutral"
            title="Reorder stops"
            onPress={() => setOpenSheet('reorder')}
          />
        )}
        <ListRow
          icon="create-outline"
          tone="neutral"
          title="Rename trip"
          onPress={() => setOpenSheet('rename')}
        />
        {trip.status === 'active' && (
          <ListRow
            icon="flag-outline"
            title="Finish trip"
            subtitle="Archives it, with a review"
            onPress={finishTrip}
          />
        )}
        {trip.status === 'archived' && (
          <ListRow
            icon="arrow-undo-outline"
            tone="neutral"
            title="Reopen trip"
            onPress={startTrip}
          />
        )}
      </ListCard>
      {openSheet === 'rename' && <TripNameSheet trip={trip} onClose={closeSheet} />}
      {openSheet === 'reorder' && <ReorderSheet tripId={trip.id} onClose={closeSheet} />}
    </>
  );
}
