import { useState, type ReactElement } from 'react';
import { removeRecord } from '@/domain/records/records';
import { addDays } from '@/domain/time/localTime';
import { saveItineraryStop } from '@/domain/trips/itinerary';
import { PositionFields, toPositionValues } from '@/features/spots';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useRecordId } from '@/hooks/useRecordId';
import { useFormatter } from '@/lib/format/useFormatter';
import { useFormState } from '@/lib/forms/useFormState';
import type { StackScreenProps } from '@/lib/routes';
import { Card } from '@/shared/components/Card';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { FormScreen } from '@/shared/components/FormScreen';
import { ListCard } from '@/shared/components/ListCard';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TextField } from '@/shared/components/TextField';
import { useTripStore } from '@/stores/context';
import { PositionShortcuts } from '../components/PositionShortcuts';
import { StopDatesCard } from '../components/StopDatesCard';
import { useItinerary } from '../hooks/useTrip';
import { createStopFormSchema } from '../schemas/stopForm.schema';

export function StopFormScreen({ route, navigation }: StackScreenProps<'StopForm'>): ReactElement {
  const { tripId, stopId } = route.params;
  const formatter = useFormatter();
  const { today } = useDayForecast();
  const changeItinerary = useTripStore((state) => state.changeItinerary);
  const id = useRecordId(stopId);
  const latestItinerary = useItinerary(tripId);
  const [itinerary] = useState(latestItinerary);

  const savedStop = itinerary.find((stop) => stop.id === id);
  const order = savedStop ? itinerary.indexOf(savedStop) : itinerary.length;
  const previousStop = order > 0 ? itinerary[order - 1] : undefined;
  const nextStop = itinerary.at(order + 1);
  const arrive = savedStop?.arrive ?? previousStop?.depart ?? today;
  const stopExists = latestItinerary.some((stop) => stop.id === id);

  const form = useFormState({
    initialValues: {
      ...toPositionValues(savedStop),
      name: savedStop?.name ?? '',
      arrive,
      depart: savedStop?.depart ?? addDays(arrive, 1),
      shouldMoveLaterStops: false,
    },
    schema: createStopFormSchema(previousStop, nextStop, formatter),
    onSubmit: ({ coordinates, shouldMoveLaterStops, ...fields }) =>
      changeItinerary(tripId, (stops) =>
        saveItineraryStop(stops, { ...fields, ...coordinates, id, tripId, order }),
      ),
  });
  const { values, errors, changeValues } = form;

  return (
    <FormScreen
      title={savedStop ? 'Edit stop' : 'Add a stop'}
      submitLabel="Save stop"
      form={form}
      leaveScreen={stopExists ? undefined : () => navigation.popTo('Trip', { tripId })}
      headerAction={
        savedStop && (
          <DeleteButton
            name={savedStop.name}
            consequence="It leaves the trip, with its notes."
            deleteRecord={() => changeItinerary(tripId, (stops) => removeRecord(stops, id))}
            onDeleted={form.closeForm}
          />
        )
      }
    >
      <PositionShortcuts
        coordinatesText={values.coordinates}
        onLocated={(position) => changeValues(toPositionValues(position))}
        onChooseSpot={(spot) =>
          changeValues({ ...toPositionValues(spot), name: values.name || spot.name })
        }
      />
      <Card>
        <TextField label="Name" autoCapitalize="words" {...form.getFieldProps('name')} />
        <PositionFields values={values} errors={errors} onChange={changeValues} />
      </Card>
      <StopDatesCard dates={values} errors={errors} onChange={changeValues} />
      {nextStop && values.depart > nextStop.arrive && (
        <ListCard>
          <SwitchRow
            title="Move the later stops"
            subtitle={`Makes room before ${nextStop.name}`}
            isOn={values.shouldMoveLaterStops}
            onChange={(shouldMoveLaterStops) => changeValues({ shouldMoveLaterStops })}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
