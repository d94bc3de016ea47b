import { createStore, type StoreApi } from 'zustand/vanilla';
import { readForecasts, writeForecast } from '@/database/forecast.repository';
import {
  isSameCampsite,
  type Coordinates,
  type ZonedCoordinates,
} from '@/domain/location/coordinates';
import type { LocalDate } from '@/domain/time/localTime';
import { getForecastRange, type Forecast } from '@/domain/weather/forecast';
import {
  findForecast,
  isForecastFresh,
  keepPreviousDay,
  listObsoleteForecasts,
} from '@/domain/weather/forecastCache';
import { createSerialQueue } from '@/lib/serialQueue';
import { downloadForecast } from '@/services/weather/forecastDownload';
import type { SettingsStore } from './settings.store';
import type { StoreDependencies } from './store.types';

type RefreshStatus = 'idle' | 'refreshing' | 'failed';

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
      await database.runTransaction((sql) => writeForecast(sql, forecast, obsoleteForecasts));
      set({
        forecasts: [...forecasts.filter((other) => !obsoleteForecasts.includes(other)), forecast],
      });
    }

    return {
      forecasts: [],
      statusByPosition: {},
      async loadState() {
        set({ forecasts: await database.runTransaction(readForecasts) });
      },
      async refreshForecast(spot, lastDate) {
        if (!weatherSource || selectRefreshStatus(get(), spot) === 'refreshing') return;
        setStatus(spot, 'refreshing');
        try {
          const download = await downloadForecast(weatherSource, clock, spot, lastDate);
          await enqueueTask(() => cacheDownload(download));
          await clearCloudOverride(spot);
          setStatus(spot, 'idle');
        } catch {
          setStatus(spot, 'failed');
        }
      },
      async refreshStaleForecast(spot, lastDate) {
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
