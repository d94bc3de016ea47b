import type { ReactElement } from 'react';
import { tripSchema, type Trip } from '@/domain/trips/trip.schema';
import { useRecordId } from '@/hooks/useRecordId';
import { useFormState } from '@/lib/forms/useFormState';
import { useStackNavigation } from '@/lib/routes';
import { FormSheet } from '@/shared/components/FormSheet';
import { TextField } from '@/shared/components/TextField';
import { useTripStore } from '@/stores/context';

type Props = { trip?: Trip; onClose: () => void };

/** Renames `trip`, or creates a trip and opens it. */
export function TripNameSheet({ trip, onClose }: Props): ReactElement {
  const navigation = useStackNavigation();
  const saveTrip = useTripStore((state) => state.saveTrip);
  const id = useRecordId(trip?.id);
  const form = useFormState({
    initialValues: trip ?? { id, name: '', status: 'planned', review: null },
    schema: tripSchema,
    async onSubmit(savedTrip) {
      await saveTrip(savedTrip);
      if (!trip) navigation.navigate('Trip', { tripId: id });
    },
  });

  return (
    <FormSheet
      title={trip ? 'Rename trip' : 'New trip'}
      submitLabel={trip ? 'Save name' : 'Create trip'}
      form={form}
      onClose={onClose}
    >
      <TextField
        label="Trip name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
}
