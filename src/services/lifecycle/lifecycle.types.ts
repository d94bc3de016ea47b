import type { Unsubscribe } from '@/lib/subscription';

export type AppLifecycle = {
  isForeground: () => boolean;
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Keeps the screen on until the returned function is called. Each caller uses its own `tag`. */
  keepScreenAwake: (tag: string) => Unsubscribe;
  openSystemSettings: () => void;
};
