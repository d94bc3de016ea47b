import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';

type Props = {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The content of a sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <>
      <AppText color="textSecondary">{message}</AppText>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="plain" label={cancelLabel} onPress={onCancel} />
    </>
  );
}
