import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/lib/routes';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { StopForecast } from '../components/StopForecast';
import { StopNotes } from '../components/StopNotes';
import { useItinerary } from '../hooks/useTrip';

export function StopScreen({ route, navigation }: StackScreenProps<'Stop'>): ReactElement | null {
  const stop = useItinerary(route.params.tripId).find(({ id }) => id === route.params.stopId);
  if (!stop) return null;
  return (
    <Screen
      header={
        <StackHeader
          title={stop.name}
          trailing={
            <IconButton
              icon="create-outline"
              label="Edit stop"
              onPress={() => navigation.navigate('StopForm', route.params)}
            />
          }
        />
      }
    >
      <StopForecast stop={stop} />
      <StopNotes stop={stop} />
    </Screen>
  );
}
