import { useState, type ReactElement } from 'react';
import { swapWithNextStop } from '@/domain/trips/itinerary';
import { useFormatter } from '@/lib/format/useFormatter';
import { SAVE_FAILURE_MESSAGE } from '@/lib/toast';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { useTripStore } from '@/stores/context';
import { useItinerary } from '../hooks/useTrip';

type Props = { tripId: string; onClose: () => void };

export function ReorderSheet({ tripId, onClose }: Props): ReactElement {
  const { formatDateRange } = useFormatter();
  const itinerary = useItinerary(tripId);
  const changeItinerary = useTripStore((state) => state.changeItinerary);
  const [hasFailed, setHasFailed] = useState(false);

  function swapStops(index: number): void {
    setHasFailed(false);
    changeItinerary(tripId, (stops) => swapWithNextStop(stops, index)).catch(() =>
      setHasFailed(true),
    );
  }

  return (
    <Sheet
      title="Reorder stops"
      onClose={onClose}
      footer={hasFailed && <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />}
    >
      <AppText color="textSecondary">Each stop keeps its number of nights.</AppText>
      <RowGroup>
        {itinerary.map(({ id, name, arrive, depart }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatDateRange(arrive, depart)}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  variant="muted"
                  label={`Move ${name} earlier`}
                  isDisabled={index === 0}
                  onPress={() => swapStops(index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  variant="muted"
                  label={`Move ${name} later`}
                  isDisabled={index === itinerary.length - 1}
                  onPress={() => swapStops(index)}
                />
              </>
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
