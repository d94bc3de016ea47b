import { getSolarConditions, type SolarConditions } from '@/domain/sun/solarConditions';
import { useDayForecast } from './useDayForecast';
import { useNow } from './useNow';

export function useCurrentConditions(): SolarConditions & { timeMs: number } {
  const { spot, getWeather } = useDayForecast();
  const nowMs = useNow();
  return { ...getSolarConditions(nowMs, spot, getWeather), timeMs: nowMs };
}
