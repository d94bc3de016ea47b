import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { FormControls } from '@/lib/forms/useFormState';
import { DISCARD_TITLE, DiscardConfirmation } from './DiscardConfirmation';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

type Props = {
  title: string;
  submitLabel: string;
  form: FormControls;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that closes with its form, and asks before it discards changes. */
export function FormSheet({ title, submitLabel, form, onClose, children }: Props): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const keepEditing = (): void => setIsConfirmingDiscard(false);

  useEffect(() => {
    if (form.status === 'closed') onClose();
  }, [form.status, onClose]);

  if (isConfirmingDiscard) {
    return (
      <Sheet title={DISCARD_TITLE} onClose={keepEditing}>
        <DiscardConfirmation onDiscard={onClose} onKeepEditing={keepEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<SubmitButton label={submitLabel} form={form} />}
    >
      {children}
    </Sheet>
  );
}
