import { createEmitter } from '@/lib/subscription';
import type { AppLifecycle } from '@/services/lifecycle/lifecycle.types';

export type FakeLifecycle = AppLifecycle & {
  keepAwakeTags: Set<string>;
  settingsOpenCount: number;
  setForeground: (isForeground: boolean) => void;
};

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  const lifecycle: FakeLifecycle = {
    keepAwakeTags: new Set(),
    settingsOpenCount: 0,
    isForeground: () => isForeground,
    watchForeground: changes.addListener,
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      changes.emitEvent(isForeground);
    },
    keepScreenAwake(tag) {
      lifecycle.keepAwakeTags.add(tag);
      return () => void lifecycle.keepAwakeTags.delete(tag);
    },
    openSystemSettings() {
      lifecycle.settingsOpenCount += 1;
    },
  };
  return lifecycle;
}
