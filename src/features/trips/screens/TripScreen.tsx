import type { ReactElement } from 'react';
import { MAX_STOP_COUNT } from '@/domain/trips/trip.schema';
import type { StackScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import { CampScene } from '@/shared/components/artwork/CampScene';
import { Button } from '@/shared/components/Button';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { useTripStore } from '@/stores/context';
import { TripActions } from '../components/TripActions';
import { TripTimeline } from '../components/TripTimeline';
import { useItinerary, useTrip } from '../hooks/useTrip';
import { useTripForecasts } from '../hooks/useTripForecasts';

export function TripScreen({ route, navigation }: StackScreenProps<'Trip'>): ReactElement | null {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const stopCount = useItinerary(tripId).length;
  const deleteTrip = useTripStore((state) => state.deleteTrip);
  useTripForecasts(tripId);

  function addStop(): void {
    if (stopCount < MAX_STOP_COUNT) navigation.navigate('StopForm', { tripId });
    else showToast(`A trip holds up to ${MAX_STOP_COUNT} stops. Start another for the rest.`);
  }

  if (!trip) return null;
  const deleteButton = (
    <DeleteButton
      name={trip.name}
      consequence="Its stops, notes and review are deleted too. Energy history stays."
      deleteRecord={() => deleteTrip(tripId)}
      onDeleted={() => navigation.goBack()}
    />
  );

  return (
    <Screen header={<StackHeader title={trip.name} trailing={deleteButton} />}>
      {trip.status === 'archived' && (
        <ListCard isHighlighted>
          <ListRow
            icon="book-outline"
            tone="solid"
            title="Trip review"
            subtitle="Read it, or add to it"
            onPress={() => navigation.navigate('TripReview', { tripId })}
          />
        </ListCard>
      )}
      {stopCount > 0 ? (
        <TripTimeline tripId={tripId} />
      ) : (
        <EmptyState
          illustration={<CampScene />}
          title="No stops yet"
          message="Add each campsite with its dates."
        />
      )}
      {trip.status !== 'archived' && (
        <Button
          variant={stopCount > 0 ? 'secondary' : 'primary'}
          icon="add"
          label="Add a stop"
          onPress={addStop}
        />
      )}
      <TripActions trip={trip} stopCount={stopCount} />
    </Screen>
  );
}
