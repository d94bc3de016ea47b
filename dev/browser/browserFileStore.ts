import type { BackupFileStore } from '@/services/backup-files/backupFiles.types';

/** Downloads a backup in place of the share sheet, and picks one with a file input. */
export function createBrowserFileStore(): BackupFileStore {
  return {
    async shareFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
    },
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.item(0);
          resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
        };
        input.click();
      }),
  };
}
