import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import type { FormControls } from '@/lib/forms/useFormState';
import { Caption } from './Caption';
import { DISCARD_TITLE, DiscardConfirmation } from './DiscardConfirmation';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { StackHeader } from './StackHeader';
import { SubmitButton } from './SubmitButton';

type Props = {
  title: string;
  submitLabel: string;
  form: FormControls;
  headerAction?: ReactNode;
  /** Replaces going back one screen. */
  leaveScreen?: () => void;
  children: ReactNode;
};

/** A pushed screen that closes with its form, and asks before it discards changes. */
export function FormScreen({
  title,
  submitLabel,
  form,
  headerAction,
  leaveScreen,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isClosed = form.status === 'closed';
  const keepEditing = (): void => setIsConfirmingDiscard(false);

  usePreventRemove(form.isDirty && !isClosed, () => setIsConfirmingDiscard(true));
  const handleClosed = useEffectEvent(() => (leaveScreen ? leaveScreen() : navigation.goBack()));
  useEffect(() => {
    if (isClosed) handleClosed();
  }, [isClosed]);

  return (
    <Screen
      header={<StackHeader title={title} trailing={headerAction} />}
      footer={
        <>
          {/* The field itself can be scrolled out of view. */}
          {form.firstError !== undefined && (
            <Caption aria-hidden color="danger" isCentered numberOfLines={2}>
              Not saved. {form.firstError}
            </Caption>
          )}
          <SubmitButton label={submitLabel} form={form} />
        </>
      }
    >
      {children}
      {isConfirmingDiscard && !isClosed && (
        <Sheet title={DISCARD_TITLE} onClose={keepEditing}>
          <DiscardConfirmation onDiscard={form.closeForm} onKeepEditing={keepEditing} />
        </Sheet>
      )}
    </Screen>
  );
}
