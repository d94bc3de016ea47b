import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings/settings.schema';
import { createSerialQueue } from '@/lib/serialQueue';
import type { StoreDependencies } from './store.types';

type SettingsState = {
  settings: Settings;
  loadState: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ settingsStorage }: StoreDependencies): SettingsStore {
  const enqueueTask = createSerialQueue();
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    async loadState() {
      const storedSettings = JSON.parse((await settingsStorage.readJson()) ?? '{}');
      set({ settings: settingsSchema.parse({ ...DEFAULT_SETTINGS, ...storedSettings }) });
    },
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...get().settings, ...changes };
        await settingsStorage.writeJson(JSON.stringify(settingsSchema.parse(settings)));
        set({ settings });
      }),
  }));
}
