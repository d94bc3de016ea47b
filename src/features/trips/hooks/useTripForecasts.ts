import { useEffect } from 'react';
import { getDayRange } from '@/domain/time/localTime';
import type { Stop } from '@/domain/trips/trip.schema';
import { getForecastHorizonMs } from '@/domain/weather/forecast';
import { useLifecycleStore, useServices, useWeatherStore } from '@/stores/context';
import { useItinerary, useTrip } from './useTrip';

const CONCURRENT_DOWNLOAD_COUNT = 3;

function isWithinForecast({ arrive, depart, tz }: Stop, nowMs: number): boolean {
  return (
    getDayRange(depart, tz).endMs > nowMs &&
    getDayRange(arrive, tz).startMs < getForecastHorizonMs(nowMs)
  );
}

/** Refreshes the forecasts of a trip's coming stops, a few at a time, while its screen is open. */
export function useTripForecasts(tripId: string): void {
  const { clock } = useServices();
  const isArchived = useTrip(tripId)?.status === 'archived';
  const itinerary = useItinerary(tripId);
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const refreshStaleForecast = useWeatherStore((state) => state.refreshStaleForecast);

  useEffect(() => {
    if (isArchived || !isForeground) return;
    const queue = itinerary.filter((stop) => isWithinForecast(stop, clock.getNowMs()));

    function refreshNextStop(): void {
      const stop = queue.shift();
      if (stop) refreshStaleForecast(stop, stop.depart).then(refreshNextStop);
    }

    for (let index = 0; index < CONCURRENT_DOWNLOAD_COUNT; index += 1) refreshNextStop();
    return () => {
      queue.length = 0;
    };
  }, [clock, isArchived, isForeground, itinerary, refreshStaleForecast]);
}
