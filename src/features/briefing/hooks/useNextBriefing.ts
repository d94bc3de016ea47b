import { getNextBriefing } from '@/domain/briefing/briefingTime';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useDayOutlook } from '@/hooks/useDayOutlook';
import { useNow } from '@/hooks/useNow';
import { useSetting } from '@/hooks/useSetting';
import { useFormatter } from '@/lib/format/useFormatter';
import type { Briefing } from '@/services/notifications/notifications.types';
import { describeBriefing } from '../briefingText';

export function useNextBriefing(): Briefing {
  const { spot, timeline } = useDayForecast();
  const offsetMinutes = useSetting('briefingOffsetMin');
  const nowMs = useNow();
  const formatter = useFormatter();
  const { day, timeMs } = getNextBriefing(timeline.days, offsetMinutes, nowMs);
  const outlook = useDayOutlook(day);
  return {
    timeMs,
    title: spot.savedSpot ? `Today’s sun at ${spot.savedSpot.name}` : 'Today’s sun',
    body: describeBriefing(outlook, formatter),
  };
}
