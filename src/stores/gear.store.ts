import { createStore, type StoreApi } from 'zustand/vanilla';
import { readGear, writeGear } from '@/database/gear.repository';
import type { Gear } from '@/domain/gear/gear.schema';
import { EMPTY_GEAR } from '@/domain/gear/gearCollections';
import { createSerialQueue } from '@/lib/serialQueue';
import type { ChargeStore } from './charge.store';
import type { SettingsStore } from './settings.store';
import type { StoreDependencies } from './store.types';

type GearState = {
  gear: Gear;
  loadState: () => Promise<void>;
  /** Applies a pure change from `domain/gear` to the latest gear, and stores the result. */
  changeGear: (applyChange: (gear: Gear) => Gear) => Promise<void>;
};

export type GearStore = StoreApi<GearState>;

export function createGearStore(
  { database }: StoreDependencies,
  stores: { settings: SettingsStore; charge: ChargeStore },
): GearStore {
  const enqueueTask = createSerialQueue();
  return createStore<GearState>((set, get) => ({
    gear: EMPTY_GEAR,
    async loadState() {
      set({ gear: await database.runTransaction(readGear) });
    },
    changeGear: (applyChange) =>
      enqueueTask(async () => {
        const storedGear = get().gear;
        const gear = applyChange(storedGear);
        const { settings } = stores.settings.getState();
        await stores.charge.getState().checkpointRecords(storedGear, settings);
        await database.runTransaction((sql) => writeGear(sql, gear, storedGear));
        set({ gear });
      }),
  }));
}
