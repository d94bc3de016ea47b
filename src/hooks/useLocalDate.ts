import { getLocalDate, type LocalDate } from '@/domain/time/localTime';
import { useClockStore } from '@/stores/context';

/** Returns today's date in `tz`. It re-renders only at midnight. */
export function useLocalDate(tz: string): LocalDate {
  return useClockStore((state) => getLocalDate(state.nowMs, tz));
}
