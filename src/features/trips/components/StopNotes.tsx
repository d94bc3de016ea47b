import type { ReactElement } from 'react';
import { listEarlierVisits } from '@/domain/trips/itinerary';
import { MAX_NOTES_LENGTH, type Stop } from '@/domain/trips/trip.schema';
import { formatDatePattern } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/listText';
import { Card } from '@/shared/components/Card';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useTripStore } from '@/stores/context';
import { AutosaveField } from './AutosaveField';

/** The stop's own notes, and those from earlier stops at the same campsite. */
export function StopNotes({ stop }: { stop: Stop }): ReactElement {
  const stops = useTripStore((state) => state.stops);
  const notesByStopId = useTripStore((state) => state.notesByStopId);
  const saveNotes = useTripStore((state) => state.saveNotes);
  const earlierVisits = listEarlierVisits(stops, stop).filter(({ id }) =>
    notesByStopId[id]?.trim(),
  );

  return (
    <>
      <Card>
        <AutosaveField
          label="Campsite notes"
          initialText={notesByStopId[stop.id] ?? ''}
          maxLength={MAX_NOTES_LENGTH}
          saveText={(notes) => saveNotes(stop.id, notes)}
        />
      </Card>
      {earlierVisits.length > 0 && (
        <>
          <SectionTitle title="From earlier visits" />
          <ListCard>
            {earlierVisits.map(({ id, name, arrive }) => (
              <ListRow
                key={id}
                icon="reader-outline"
                title={joinDetails(name, formatDatePattern(arrive, 'MMM yyyy'))}
                subtitle={notesByStopId[id]}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
