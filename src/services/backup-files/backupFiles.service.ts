import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { BackupFileStore } from './backupFiles.types';

export function createBackupFileStore(): BackupFileStore {
  return {
    async shareFile(fileName, text) {
      // The receiving app can read a file after the sheet closes, so the next export deletes it.
      const directory = new Directory(Paths.cache, 'backup');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, fileName);
      file.create();
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
        dialogTitle: 'Save your Wattle backup',
      });
    },
    async pickFile() {
      // Android can label JSON as any type. A copy would read the file before its size is checked.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (result.canceled) return null;
      const [asset] = result.assets;
      const file = new File(asset.uri);
      return { sizeBytes: asset.size ?? file.size, readText: () => file.text() };
    },
  };
}
