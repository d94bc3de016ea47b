import { useShallow } from 'zustand/react/shallow';
import type { Forecast } from '@/domain/weather/forecast';
import { filterValidForecasts } from '@/domain/weather/forecastCache';
import { useClockStore, useWeatherStore } from '@/stores/context';

/** Returns the forecasts under 72 h old. The array changes only when one arrives or expires. */
export function useValidForecasts(): Forecast[] {
  const forecasts = useWeatherStore((state) => state.forecasts);
  return useClockStore(useShallow((state) => filterValidForecasts(forecasts, state.nowMs)));
}
