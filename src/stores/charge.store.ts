import { createStore, type StoreApi } from 'zustand/vanilla';
import { readChargeRecords, writeChargeRecords } from '@/database/charge.repository';
import { createChargeModel } from '@/domain/battery/chargeModel';
import { carryRecordsForward, type ChargeRecord } from '@/domain/battery/chargeRecord';
import type { Gear } from '@/domain/gear/gear.schema';
import { resolveCurrentSpot } from '@/domain/location/currentSpot';
import { getPowerSystem } from '@/domain/power/powerSystem';
import type { Settings } from '@/domain/settings/settings.schema';
import { buildSolarTimeline } from '@/domain/sun/solarTimeline';
import { getLocalDate } from '@/domain/time/localTime';
import { findForecast } from '@/domain/weather/forecastCache';
import { createWeatherLookup } from '@/domain/weather/weatherLookup';
import { createSerialQueue } from '@/lib/serialQueue';
import type { ChargingStore } from './charging.store';
import type { ClockStore } from './clock.store';
import type { SpotStores } from './currentSpot';
import type { StoreDependencies } from './store.types';
import type { WeatherStore } from './weather.store';

type ChargeState = {
  records: ChargeRecord[];
  loadState: () => Promise<void>;
  saveReadings: (socByBatteryId: Record<string, number>, timeMs: number) => Promise<void>;
  /** Projects each record to now, so that a change of `gear` or `settings` affects only later time. */
  checkpointRecords: (gear: Gear, settings: Settings) => Promise<void>;
};

export type ChargeStore = StoreApi<ChargeState>;

export function createChargeStore(
  { database }: StoreDependencies,
  stores: SpotStores & { clock: ClockStore; weather: WeatherStore; charging: ChargingStore },
): ChargeStore {
  const enqueueTask = createSerialQueue();

  function projectRecords(
    records: ChargeRecord[],
    gear: Gear,
    { position, cloudOverride }: Settings,
  ): ChargeRecord[] {
    if (!position) return records;
    const spot = resolveCurrentSpot(position, stores.spot.getState().spots);
    const nowMs = stores.clock.getState().syncClock();
    const forecast = findForecast(stores.weather.getState().forecasts, spot, nowMs);

    const getWeather = createWeatherLookup(spot, forecast, cloudOverride);
    const { slices } = buildSolarTimeline(getLocalDate(nowMs, spot.tz), 1, spot, getWeather);
    const model = createChargeModel(
      getPowerSystem(gear),
      slices,
      stores.charging.getState().runs,
      nowMs,
    );
    return carryRecordsForward(records, model, nowMs);
  }

  return createStore<ChargeState>((set, get) => {
    async function saveRecords(records: ChargeRecord[]): Promise<void> {
      if (records.length === 0) return;
      await database.runTransaction((sql) => writeChargeRecords(sql, records));
      const savedIds = records.map((record) => record.batteryId);
      const otherRecords = get().records.filter((record) => !savedIds.includes(record.batteryId));
      set({ records: [...otherRecords, ...records] });
    }

    return {
      records: [],
      async loadState() {
        set({ records: await database.runTransaction(readChargeRecords) });
      },
      saveReadings(socByBatteryId, timeMs) {
        const records = Object.entries(socByBatteryId).map(([batteryId, soc]) => ({
          batteryId,
          soc,
          socAtMs: timeMs,
          readAtMs: timeMs,
        }));
        return enqueueTask(() => saveRecords(records));
      },
      async checkpointRecords(gear, settings) {
        if (get().records.length === 0) return;
        // The state changes first, so that no render projects an old record under new settings.
        set({ records: projectRecords(get().records, gear, settings) });
        await enqueueTask(() =>
          database.runTransaction((sql) => writeChargeRecords(sql, get().records)),
        );
      },
    };
  });
}
