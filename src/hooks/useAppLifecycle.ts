import { useEffect } from 'react';
import { useClockStore, useLifecycleStore } from '@/stores/context';

/** Follows the foreground state, and advances the clock store while the app is visible. */
export function useAppLifecycle(): void {
  const watchLifecycle = useLifecycleStore((state) => state.watchLifecycle);
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const startMinuteTicks = useClockStore((state) => state.startMinuteTicks);

  useEffect(() => watchLifecycle(), [watchLifecycle]);
  useEffect(() => {
    if (isForeground) return startMinuteTicks();
  }, [isForeground, startMinuteTicks]);
}
