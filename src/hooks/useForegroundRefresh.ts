import { useEffect } from 'react';
import { REFRESH_INTERVAL_MS } from '@/domain/weather/forecastCache';
import { reportFailedWrite } from '@/lib/toast';
import { startInterval } from '@/services/clock/timers';
import {
  useLifecycleStore,
  useLocationStore,
  useServices,
  useWeatherStore,
} from '@/stores/context';
import { useDayForecast } from './useDayForecast';

/** Takes a fix on each foreground, and keeps the current spot's forecast fresh while open. */
export function useForegroundRefresh(): void {
  const { clock } = useServices();
  const { spot } = useDayForecast();
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const refreshGpsPosition = useLocationStore((state) => state.refreshGpsPosition);
  const refreshStaleForecast = useWeatherStore((state) => state.refreshStaleForecast);

  useEffect(() => {
    if (isForeground) reportFailedWrite(refreshGpsPosition());
  }, [isForeground, refreshGpsPosition]);

  useEffect(() => {
    if (!isForeground) return;
    refreshStaleForecast(spot);
    return startInterval(clock, () => refreshStaleForecast(spot), REFRESH_INTERVAL_MS);
  }, [clock, isForeground, refreshStaleForecast, spot]);
}
