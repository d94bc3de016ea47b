import { useState, type ReactElement } from 'react';
import { formatCount } from '@/lib/format/listText';
import { CampScene } from '@/shared/components/artwork/CampScene';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { TabHeader } from '@/shared/components/TabHeader';
import { useTripStore } from '@/stores/context';
import { TripCard } from '../components/TripCard';
import { TripNameSheet } from '../components/TripNameSheet';

export function TripsScreen(): ReactElement {
  const trips = useTripStore((state) => state.trips);
  const [isCreating, setIsCreating] = useState(false);
  const openSheet = (): void => setIsCreating(true);
  const openTrips = [
    ...trips.filter((trip) => trip.status === 'active'),
    ...trips.filter((trip) => trip.status === 'planned'),
  ];
  const archivedTrips = trips.filter((trip) => trip.status === 'archived').reverse();

  return (
    <Screen
      header={
        <TabHeader
          title="Trips"
          subtitle="Sun and battery at every stop"
          trailing={
            trips.length > 0 && (
              <IconButton icon="add" variant="accent" label="Plan a trip" onPress={openSheet} />
            )
          }
        />
      }
      footer={trips.length === 0 && <Button icon="add" label="Plan a trip" onPress={openSheet} />}
    >
      {trips.length === 0 && (
        <EmptyState
          illustration={<CampScene />}
          title="Where to next?"
          message="Add your stops to see the sun at each one, and where the battery may run low."
        />
      )}
      {openTrips.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      {archivedTrips.length > 0 && (
        <SectionTitle title={`Archive · ${formatCount(archivedTrips.length, 'trip')}`} />
      )}
      {archivedTrips.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      {isCreating && <TripNameSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
