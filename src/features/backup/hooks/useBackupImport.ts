import { useState } from 'react';
import type { Backup } from '@/domain/backup/backup.schema';
import type { BackupError } from '@/domain/backup/backupParser';
import type { ImportOutcome } from '@/stores/backup.store';
import { useBackupStore } from '@/stores/context';

type ImportStep =
  | { kind: 'refused'; error: BackupError }
  | { kind: 'confirming' | 'importing' | ImportOutcome; backup: Backup };

export type BackupImport = {
  step: ImportStep | null;
  pickFile: () => Promise<void>;
  confirmImport: (backup: Backup) => Promise<void>;
  closeImport: () => void;
};

export function useBackupImport(): BackupImport {
  const pickBackup = useBackupStore((state) => state.pickBackup);
  const importBackup = useBackupStore((state) => state.importBackup);
  const [step, setStep] = useState<ImportStep | null>(null);

  return {
    step,
    async pickFile() {
      const result = await pickBackup();
      if (!result) return;
      setStep(
        result.success
          ? { kind: 'confirming', backup: result.backup }
          : { kind: 'refused', error: result.error },
      );
    },
    async confirmImport(backup) {
      setStep({ kind: 'importing', backup });
      setStep({ kind: await importBackup(backup), backup });
    },
    closeImport: () => setStep(null),
  };
}
