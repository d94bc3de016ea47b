import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Locale } from '@/lib/format/formatter';
import type { Unsubscribe } from '@/lib/subscription';
import type { StoreDependencies } from './store.types';

type LifecycleState = {
  isForeground: boolean;
  /** True in the foreground, and behind a share sheet or dialog that the app opened. */
  isInUse: boolean;
  /** Read again on each foreground, because the user can change it in the phone's settings. */
  locale: Locale;
  watchLifecycle: () => Unsubscribe;
  runWithSystemDialog: <Result>(openDialog: () => Promise<Result>) => Promise<Result>;
};

export type LifecycleStore = StoreApi<LifecycleState>;

export function createLifecycleStore({
  appLifecycle,
  localeSource,
}: StoreDependencies): LifecycleStore {
  let openDialogCount = 0;
  return createStore<LifecycleState>((set) => ({
    isForeground: appLifecycle.isForeground(),
    isInUse: appLifecycle.isForeground(),
    locale: localeSource.getLocale(),
    watchLifecycle() {
      function applyState(isForeground: boolean): void {
        set({ isForeground, isInUse: isForeground || openDialogCount > 0 });
        if (isForeground) set({ locale: localeSource.getLocale() });
      }
      applyState(appLifecycle.isForeground());
      return appLifecycle.watchForeground(applyState);
    },
    async runWithSystemDialog(openDialog) {
      openDialogCount += 1;
      try {
        return await openDialog();
      } finally {
        openDialogCount -= 1;
      }
    },
  }));
}
