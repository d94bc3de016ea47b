import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/format/timeText';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { describeBackupError } from '../backupErrorText';
import type { BackupImport } from '../hooks/useBackupImport';
import { BackupContents } from './BackupContents';
import { ImportResult } from './ImportResult';

type Props = { backupImport: BackupImport; onPairMonitors?: () => void };

export function ImportSheet({ backupImport, onPairMonitors }: Props): ReactElement | null {
  const { step, confirmImport, closeImport } = backupImport;
  const nowMs = useNow();
  if (!step) return null;

  switch (step.kind) {
    case 'refused':
      return (
        <Sheet title="Can’t use this file" onClose={closeImport}>
          <Notice tone="danger" message={describeBackupError(step.error)} />
          <AppText color="textSecondary">Nothing on this phone was changed.</AppText>
        </Sheet>
      );
    case 'confirming':
    case 'importing':
    case 'failed':
      return (
        <Sheet
          title="Restore this backup?"
          onClose={closeImport}
          footer={
            <Button
              variant="danger"
              label="Replace everything"
              isBusy={step.kind === 'importing'}
              onPress={() => confirmImport(step.backup)}
            />
          }
        >
          {step.kind === 'failed' && (
            <Notice
              tone="danger"
              message="The backup couldn’t be written, so nothing was changed. Check your phone’s storage and try again."
            />
          )}
          <AppText color="textSecondary">
            It was made {formatAge(nowMs - step.backup.createdAt)}, and replaces everything that
            Wattle has on this phone.
          </AppText>
          <BackupContents backup={step.backup} />
        </Sheet>
      );
    default:
      return (
        <Sheet
          title="Backup restored"
          onClose={closeImport}
          footer={<Button label="Done" onPress={closeImport} />}
        >
          <ImportResult outcome={step.kind} backup={step.backup} onPairMonitors={onPairMonitors} />
        </Sheet>
      );
  }
}
