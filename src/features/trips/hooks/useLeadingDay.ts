import type { DayOutlook } from '@/domain/power/dayOutlook';
import type { StopOutlook } from '@/domain/trips/stopOutlook';
import { useNow } from '@/hooks/useNow';

/** Returns the stop's first day whose window has not ended, or else its last day. */
export function useLeadingDay({ days }: StopOutlook): DayOutlook {
  const nowMs = useNow();
  return days.find(({ window }) => window && window.endMs > nowMs) ?? days[days.length - 1];
}
