import type { BackupFileStore, PickedFile } from '@/services/backup-files/backupFiles.types';

export type FakeBackupFileStore = BackupFileStore & {
  sharedFiles: { fileName: string; text: string }[];
  /** What the picker returns; null is a cancellation. */
  pickedFile: PickedFile | null;
};

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: text.length, readText: async () => text };
}

export function createFakeBackupFileStore(): FakeBackupFileStore {
  const store: FakeBackupFileStore = {
    sharedFiles: [],
    pickedFile: null,
    async shareFile(fileName, text) {
      store.sharedFiles.push({ fileName, text });
    },
    pickFile: async () => store.pickedFile,
  };
  return store;
}
