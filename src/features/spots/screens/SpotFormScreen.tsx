import { useState, type ReactElement } from 'react';
import { useDayForecast } from '@/hooks/useDayForecast';
import type { StackScreenProps } from '@/lib/routes';
import { Card } from '@/shared/components/Card';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { FormScreen } from '@/shared/components/FormScreen';
import { useSpotStore } from '@/stores/context';
import { SpotFields } from '../components/SpotFields';
import { useSpotForm } from '../hooks/useSpotForm';

export function SpotFormScreen({ route }: StackScreenProps<'SpotForm'>): ReactElement {
  const { spotId, isCurrentPosition = false } = route.params;
  const { spot: currentSpot } = useDayForecast();
  const spots = useSpotStore((state) => state.spots);
  const deleteSpot = useSpotStore((state) => state.deleteSpot);
  const [savedSpot] = useState(() => spots.find(({ id }) => id === spotId));

  const initialSpot = isCurrentPosition ? currentSpot : savedSpot;
  const isInUse = isCurrentPosition || currentSpot.savedSpot?.id === spotId;
  const form = useSpotForm({
    initialSpot,
    shouldChoose: !initialSpot || (isInUse && currentSpot.source === 'manual'),
  });

  return (
    <FormScreen
      title={savedSpot ? 'Edit spot' : 'New spot'}
      submitLabel={initialSpot ? 'Save spot' : 'Use this spot'}
      form={form}
      headerAction={
        savedSpot && (
          <DeleteButton
            name={savedSpot.name}
            consequence="It leaves your saved spots. Trip stops there aren’t affected."
            deleteRecord={() => deleteSpot(savedSpot.id)}
            onDeleted={form.closeForm}
          />
        )
      }
    >
      <Card>
        <SpotFields form={form} />
      </Card>
    </FormScreen>
  );
}
