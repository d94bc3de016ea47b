import type { ReactElement } from 'react';
import type { Spot } from '@/domain/location/spot.schema';
import { formatCoordinates } from '@/lib/format/directionText';
import { reportFailedWrite } from '@/lib/toast';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useLocationStore, useSpotStore } from '@/stores/context';

type Props = { currentSpotId?: string; onChosen?: () => void; onEdit?: (spot: Spot) => void };

/** Lists the saved spots. A tap makes one the current position. */
export function SavedSpotList({ currentSpotId, onChosen, onEdit }: Props): ReactElement | null {
  const spots = useSpotStore((state) => state.spots);
  const choosePosition = useLocationStore((state) => state.choosePosition);

  async function chooseSpot(spot: Spot): Promise<void> {
    if (await reportFailedWrite(choosePosition(spot))) onChosen?.();
  }

  if (spots.length === 0) return null;
  return (
    <>
      <SectionTitle title="Saved spots" />
      <ListCard>
        {spots.map((spot) => (
          <ListRow
            key={spot.id}
            icon={spot.id === currentSpotId ? 'location' : 'location-outline'}
            tone={spot.id === currentSpotId ? 'solid' : 'neutral'}
            title={spot.name}
            subtitle={spot.id === currentSpotId ? 'In use now' : formatCoordinates(spot)}
            onPress={() => chooseSpot(spot)}
            trailing={
              onEdit && (
                <IconButton
                  icon="create-outline"
                  variant="muted"
                  label={`Edit ${spot.name}`}
                  onPress={() => onEdit(spot)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
