export type PickedFile = { sizeBytes: number; readText: () => Promise<string> };

export type BackupFileStore = {
  /** Writes a file and opens the share sheet. It also resolves when the user cancels the sheet. */
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null when the user cancels. The file is not read yet. */
  pickFile: () => Promise<PickedFile | null>;
};
