import { openDatabase } from '@/database/database';
import type { Services } from '@/services/services.types';
import { createBackupStore, type BackupStore } from './backup.store';
import { createChargeStore, type ChargeStore } from './charge.store';
import { subscribeChargeCheckpoints } from './chargeCheckpoints';
import { createChargingStore, type ChargingStore } from './charging.store';
import { createClockStore, type ClockStore } from './clock.store';
import { createEnergyStore, type EnergyStore } from './energy.store';
import { createGearStore, type GearStore } from './gear.store';
import { createLifecycleStore, type LifecycleStore } from './lifecycle.store';
import { createLocationStore, type LocationStore } from './location.store';
import { createMonitorStore, type MonitorStore } from './monitor.store';
import { createProStore, type ProStore } from './pro.store';
import { createSettingsStore, type SettingsStore } from './settings.store';
import { createSpotStore, type SpotStore } from './spot.store';
import { createTripStore, type TripStore } from './trip.store';
import { createWeatherStore, type WeatherStore } from './weather.store';

export type Stores = {
  backup: BackupStore;
  charge: ChargeStore;
  charging: ChargingStore;
  clock: ClockStore;
  energy: EnergyStore;
  gear: GearStore;
  lifecycle: LifecycleStore;
  location: LocationStore;
  monitor: MonitorStore;
  pro: ProStore;
  settings: SettingsStore;
  spot: SpotStore;
  trip: TripStore;
  weather: WeatherStore;
};

/** Opens the database, then creates and loads one app's stores. */
export async function openStores(services: Services): Promise<Stores> {
  const database = await openDatabase(await services.openSqlConnection());
  const dependencies = { ...services, database };

  const clock = createClockStore(dependencies);
  const lifecycle = createLifecycleStore(dependencies);
  const settings = createSettingsStore(dependencies);
  const spot = createSpotStore(dependencies);
  const trip = createTripStore(dependencies);
  const location = createLocationStore(dependencies, { settings, lifecycle });
  const weather = createWeatherStore(dependencies, { settings });
  const pro = createProStore(dependencies, { settings });
  const charging = createChargingStore(dependencies, { clock });
  const charge = createChargeStore(dependencies, { clock, settings, spot, weather, charging });
  const gear = createGearStore(dependencies, { settings, charge });
  const energy = createEnergyStore(dependencies, { settings, spot, gear, charging });
  const monitor = createMonitorStore(dependencies, { gear, charge, energy });

  // `energy` is first, so that reloaded runs revise no history from before an import.
  async function loadRecords(): Promise<void> {
    for (const store of [energy, spot, trip, charging, charge, gear, monitor]) {
      await store.getState().loadState();
    }
  }
  const backup = createBackupStore(dependencies, { settings, lifecycle }, loadRecords);

  await Promise.all([
    settings.getState().loadState(),
    weather.getState().loadState(),
    loadRecords(),
  ]);
  subscribeChargeCheckpoints({ settings, gear, charge });
  return {
    backup,
    charge,
    charging,
    clock,
    energy,
    gear,
    lifecycle,
    location,
    monitor,
    pro,
    settings,
    spot,
    trip,
    weather,
  };
}
