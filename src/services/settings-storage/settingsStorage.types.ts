export type SettingsStorage = {
  /** Resolves to null before the first write. */
  readJson: () => Promise<string | null>;
  writeJson: (json: string) => Promise<void>;
};
