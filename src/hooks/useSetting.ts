import type { Settings } from '@/domain/settings/settings.schema';
import { reportFailedWrite } from '@/lib/toast';
import { useSettingsStore } from '@/stores/context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore((state) => state.settings[key]);
}

/** Returns a function that saves settings, shows a toast on failure, and resolves to its success. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (changes) => reportFailedWrite(updateSettings(changes));
}
