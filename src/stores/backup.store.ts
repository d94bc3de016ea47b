import { createStore, type StoreApi } from 'zustand/vanilla';
import { readUserRecords, replaceUserRecords } from '@/database/backup.repository';
import { MAX_BACKUP_BYTES, serializeBackup, type Backup } from '@/domain/backup/backup.schema';
import { parseBackup, type BackupParseResult } from '@/domain/backup/backupParser';
import { getLocalDate } from '@/domain/time/localTime';
import type { LifecycleStore } from './lifecycle.store';
import type { SettingsStore } from './settings.store';
import type { StoreDependencies } from './store.types';

/** `failed` changed nothing. The other outcomes follow a committed import. */
export type ImportOutcome = 'imported' | 'settingsFailed' | 'reloadFailed' | 'failed';

type BackupState = {
  exportBackup: () => Promise<void>;
  /** Picks and validates a file; null when the user cancels. It changes nothing. */
  pickBackup: () => Promise<BackupParseResult | null>;
  importBackup: (backup: Backup) => Promise<ImportOutcome>;
};

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(
  { backupFileStore, clock, database }: StoreDependencies,
  stores: { settings: SettingsStore; lifecycle: LifecycleStore },
  reloadRecords: () => Promise<void>,
): BackupStore {
  const { updateSettings } = stores.settings.getState();
  const { runWithSystemDialog } = stores.lifecycle.getState();

  return createStore<BackupState>(() => ({
    async exportBackup() {
      const nowMs = clock.getNowMs();
      const { settings } = stores.settings.getState();
      const text = serializeBackup(await database.runTransaction(readUserRecords), settings, nowMs);
      const date = getLocalDate(nowMs, settings.position?.tz ?? 'UTC');
      await runWithSystemDialog(() =>
        backupFileStore.shareFile(`wattle-backup-${date}.json`, text),
      );
      await updateSettings({ lastBackupAt: nowMs });
    },
    async pickBackup() {
      try {
        const file = await runWithSystemDialog(backupFileStore.pickFile);
        if (!file) return null;
        if (file.sizeBytes > MAX_BACKUP_BYTES)
          return { success: false, error: { code: 'tooLarge' } };
        return parseBackup(await file.readText());
      } catch {
        return { success: false, error: { code: 'unreadable' } };
      }
    },
    async importBackup(backup) {
      const isCommitted = await isFulfilled(
        database.runTransaction((sql) => replaceUserRecords(sql, backup)),
      );
      if (!isCommitted) return 'failed';
      const isReloaded = await isFulfilled(reloadRecords());
      const areSettingsSaved = await isFulfilled(updateSettings(backup.settings));
      if (!isReloaded) return 'reloadFailed';
      return areSettingsSaved ? 'imported' : 'settingsFailed';
    },
  }));
}

async function isFulfilled(task: Promise<void>): Promise<boolean> {
  const [{ status }] = await Promise.allSettled([task]);
  return status === 'fulfilled';
}
