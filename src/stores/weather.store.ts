import { createStore, type StoreApi } from 'zustand/vanilla';
import { readForecasts, writeForecast } from '@/database/forecast.repository';
import {
  isSameCampsite,
  type Coordinates,
  type ZonedCoordinates,
} from '@/domain/location/coordinates';
import { getLocalDate, type LocalDate } from '@/domain/time/localTime';
import { getForecastRange, type Forecast } from '@/domain/weather/forecast';
import {
  findForecast,
  isForecastFresh,
  keepPreviousDay,
  listObsoleteForecasts,
} from '@/domain/weather/forecastCache';
import { createSerialQueue } from '@/lib/serialQueue';
import { downloadForecast } from '@/services/weather/forecastDownload';
import type { WeatherSource } from '@/services/weather/weather.types';
import type { SettingsStore } from './settings.store';
import type { StoreDependencies } from './store.types';

type RefreshStatus = 'idle' | 'refreshing' | 'downloadFailed' | 'writeFailed';

type WeatherState = {
  forecasts: Forecast[];
  statusByPosition: Record<string, RefreshStatus | undefined>;
  loadState: () => Promise<void>;
  /** Downloads through `lastDate`, or 7 days. It never rejects, and a failure keeps the cache. */
  refreshForecast: (spot: ZonedCoordinates, lastDate?: LocalDate) => Promise<void>;
  /** Refreshes only when the cached forecast is 15 min old or ends too early. */
  refreshStaleForecast: (spot: ZonedCoordinates, lastDate?: LocalDate) => Promise<void>;
};

export type WeatherStore = StoreApi<WeatherState>;

function getPositionKey({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

export function selectRefreshStatus(state: WeatherState, coordinates: Coordinates): RefreshStatus {
  return state.statusByPosition[getPositionKey(coordinates)] ?? 'idle';
}

export function createWeatherStore(
  { weatherSource, clock, database }: StoreDependencies,
  stores: { settings: SettingsStore },
): WeatherStore {
  const enqueueTask = createSerialQueue();
  const pendingRefreshes = new Map<string, Promise<void>>();

  async function clearCloudOverride(coordinates: Coordinates): Promise<void> {
    const { settings, updateSettings } = stores.settings.getState();
    if (settings.cloudOverride && isSameCampsite(settings.cloudOverride, coordinates)) {
      await updateSettings({ cloudOverride: null });
    }
  }

  return createStore<WeatherState>((set, get) => {
    function setStatus(coordinates: Coordinates, status: RefreshStatus): void {
      set({
        statusByPosition: { ...get().statusByPosition, [getPositionKey(coordinates)]: status },
      });
    }

    async function cacheDownload(download: Forecast): Promise<void> {
      const { forecasts } = get();
      const forecast = keepPreviousDay(
        download,
        findForecast(forecasts, download, download.fetchedAtMs),
      );
      const obsoleteForecasts = listObsoleteForecasts(forecasts, download);
      // The state changes first, so that a failed write leaves the download in use.
      set({
        forecasts: [...forecasts.filter((other) => !obsoleteForecasts.includes(other)), forecast],
      });
      await database.runTransaction((sql) => writeForecast(sql, forecast, obsoleteForecasts));
      await clearCloudOverride(download);
    }

    /** A download replaces its campsite's forecast, so it must reach at least as far. */
    function extendLastDate(spot: ZonedCoordinates, lastDate?: LocalDate): LocalDate | undefined {
      const forecast = get().forecasts.find((other) => isSameCampsite(other, spot));
      if (!forecast) return lastDate;
      const cachedLastDate = getLocalDate(forecast.requestedEndMs - 1, spot.tz);
      return lastDate && lastDate > cachedLastDate ? lastDate : cachedLastDate;
    }

    async function runRefresh(
      source: WeatherSource,
      spot: ZonedCoordinates,
      lastDate?: LocalDate,
    ): Promise<void> {
      setStatus(spot, 'refreshing');
      const download = await downloadForecast(
        source,
        clock,
        spot,
        extendLastDate(spot, lastDate),
      ).catch(() => null);
      try {
        if (download) await enqueueTask(() => cacheDownload(download));
        setStatus(spot, download ? 'idle' : 'downloadFailed');
      } catch {
        setStatus(spot, 'writeFailed');
      }
      pendingRefreshes.delete(getPositionKey(spot));
    }

    return {
      forecasts: [],
      statusByPosition: {},
      async loadState() {
        set({ forecasts: await database.runTransaction(readForecasts) });
      },
      async refreshForecast(spot, lastDate) {
        const key = getPositionKey(spot);
        if (weatherSource && !pendingRefreshes.has(key)) {
          pendingRefreshes.set(key, runRefresh(weatherSource, spot, lastDate));
        }
        await pendingRefreshes.get(key);
      },
      async refreshStaleForecast(spot, lastDate) {
        const key = getPositionKey(spot);
        while (pendingRefreshes.has(key)) await pendingRefreshes.get(key);
        const nowMs = clock.getNowMs();
        const forecast = findForecast(get().forecasts, spot, nowMs);
        const requiredEndMs = getForecastRange(nowMs, spot.tz, lastDate).endMs;
        if (
          forecast &&
          isForecastFresh(forecast, nowMs) &&
          forecast.requestedEndMs >= requiredEndMs
        )
          return;
        await get().refreshForecast(spot, lastDate);
      },
    };
  });
}
