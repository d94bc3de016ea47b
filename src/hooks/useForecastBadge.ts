import type { Coordinates } from '@/domain/location/coordinates';
import { getLocalDate } from '@/domain/time/localTime';
import { findNearestForecast } from '@/domain/weather/forecastCache';
import { formatDatePattern } from '@/lib/format/formatter';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { formatAge } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import type { BadgeProps } from '@/shared/components/Badge';
import { useWeatherStore } from '@/stores/context';
import { selectRefreshStatus } from '@/stores/weather.store';
import { useDayForecast } from './useDayForecast';
import { useNow } from './useNow';
import { useValidForecasts } from './useValidForecasts';

/** Describes the age of the forecast at `coordinates`. `isInUse` is whether any figure uses it. */
export function useForecastBadge(coordinates: Coordinates, isInUse: boolean): BadgeProps {
  const { spot, today } = useDayForecast();
  const { formatTime } = useFormatter();
  const nowMs = useNow();
  const forecast = findNearestForecast(useValidForecasts(), coordinates);
  const status = useWeatherStore((state) => selectRefreshStatus(state, coordinates));

  if (status === 'refreshing') return { label: 'Updating forecast…', icon: 'sync' };
  if (!forecast || !isInUse)
    return { label: CLEAR_SKY_LABEL, tone: 'warning', icon: 'cloud-offline-outline' };
  if (status === 'writeFailed') {
    return { label: 'Forecast not saved · check storage', tone: 'warning', icon: 'alert-circle' };
  }
  if (status === 'idle') {
    return {
      label: `Updated ${formatAge(nowMs - forecast.fetchedAtMs)}`,
      tone: 'success',
      icon: 'checkmark-circle',
    };
  }
  const date = getLocalDate(forecast.fetchedAtMs, spot.tz);
  const weekday = date === today ? '' : formatDatePattern(date, 'ccc ');
  const timestamp = weekday + formatTime(forecast.fetchedAtMs, spot.tz);
  return { label: `Offline · forecast from ${timestamp}`, icon: 'cloud-offline-outline' };
}
