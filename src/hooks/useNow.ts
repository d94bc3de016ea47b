import { useClockStore } from '@/stores/context';

/** Returns the time in epoch milliseconds. It advances once a minute. */
export function useNow(): number {
  return useClockStore((state) => state.nowMs);
}
