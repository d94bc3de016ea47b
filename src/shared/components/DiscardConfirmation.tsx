import type { ReactElement } from 'react';
import { Confirmation } from './Confirmation';

export const DISCARD_TITLE = 'Discard changes?';

type Props = { onDiscard: () => void; onKeepEditing: () => void };

export function DiscardConfirmation({ onDiscard, onKeepEditing }: Props): ReactElement {
  return (
    <Confirmation
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
