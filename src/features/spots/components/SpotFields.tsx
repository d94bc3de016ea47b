import type { ReactElement } from 'react';
import { TextField } from '@/shared/components/TextField';
import type { SpotForm } from '../hooks/useSpotForm';
import { PositionFields } from './PositionFields';

export function SpotFields({ form }: { form: SpotForm }): ReactElement {
  return (
    <>
      <PositionFields values={form.values} errors={form.errors} onChange={form.changeValues} />
      <TextField
        label="Name"
        hint={form.isNameOptional ? 'Optional. A named spot is saved for next time.' : undefined}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
    </>
  );
}
