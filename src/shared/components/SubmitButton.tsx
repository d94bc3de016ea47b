import type { ReactElement } from 'react';
import type { FormControls } from '@/lib/forms/useFormState';
import { SAVE_FAILURE_MESSAGE } from '@/lib/toast';
import { Button } from './Button';
import { Notice } from './Notice';

type Props = { label: string; form: FormControls };

/** A form's main button, with the message of a failed save above it. */
export function SubmitButton({ label, form }: Props): ReactElement {
  return (
    <>
      {form.status === 'saveFailed' && <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />}
      <Button label={label} isBusy={form.status === 'saving'} onPress={form.submitForm} />
    </>
  );
}
