import { getSunPhase, type SunPhase } from '@/domain/sun/sunPhase';
import { useDayForecast } from './useDayForecast';
import { useNow } from './useNow';

export function useSunPhase(): SunPhase {
  const { timeline } = useDayForecast();
  const nowMs = useNow();
  return getSunPhase(timeline, nowMs);
}
