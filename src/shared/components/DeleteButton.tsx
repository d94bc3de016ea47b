import { useState, type ReactElement } from 'react';
import { reportFailedWrite, showToast } from '@/lib/toast';
import { Confirmation } from './Confirmation';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

type Props = {
  /** The name of the record. */
  name: string;
  consequence: string;
  /** When set, a press shows it as a toast and deletes nothing. */
  blockedMessage?: string;
  deleteRecord: () => Promise<void>;
  onDeleted: () => void;
};

/** A header button that deletes a record after a confirmation. */
export function DeleteButton({
  name,
  consequence,
  blockedMessage,
  deleteRecord,
  onDeleted,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    if (await reportFailedWrite(deleteRecord())) onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${name}`}
        onPress={() => (blockedMessage ? showToast(blockedMessage) : setIsConfirming(true))}
      />
      {isConfirming && (
        <Sheet title={`Delete ${name}?`} onClose={closeSheet}>
          <Confirmation
            message={consequence}
            confirmLabel="Delete"
            onConfirm={confirmDeletion}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
