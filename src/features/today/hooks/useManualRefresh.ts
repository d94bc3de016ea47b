import { useDayForecast } from '@/hooks/useDayForecast';
import { reportFailedWrite } from '@/lib/toast';
import { useLocationStore, useWeatherStore } from '@/stores/context';

/** Returns a function that takes a new fix and downloads the forecast. It awaits only the latter. */
export function useManualRefresh(): () => Promise<void> {
  const { spot } = useDayForecast();
  const refreshGpsPosition = useLocationStore((state) => state.refreshGpsPosition);
  const refreshForecast = useWeatherStore((state) => state.refreshForecast);
  return () => {
    reportFailedWrite(refreshGpsPosition());
    return refreshForecast(spot);
  };
}
