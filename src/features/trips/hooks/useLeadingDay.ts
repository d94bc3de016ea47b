import type { DayOutlook } from '@/domain/power/dayOutlook';
import type { StopOutlook } from '@/domain/trips/stopOutlook';
import { useNow } from '@/hooks/useNow';
import { useStopDayOutlook } from './useStopDayOutlook';

/** Returns the stop's first day, or its second once the first one's window has ended. */
export function useLeadingDay({ days }: StopOutlook): DayOutlook {
  const getOutlook = useStopDayOutlook();
  const nowMs = useNow();
  const firstOutlook = getOutlook(days[0]);
  const hasEnded = firstOutlook.window !== null && firstOutlook.window.endMs <= nowMs;
  return hasEnded && days.length > 1 ? getOutlook(days[1]) : firstOutlook;
}
