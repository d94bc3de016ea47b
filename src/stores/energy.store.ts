import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addEnergyEntry,
  readEnergyDays,
  readEnergyHours,
  type EnergyDayQuery,
} from '@/database/energy.repository';
import { writeSample } from '@/database/sample.repository';
import type { BmsSample } from '@/domain/bms/bms.types';
import type { EnergyDay, EnergyHour } from '@/domain/energy/energy.schema';
import { createEnergyLedger, type EnergyEntry } from '@/domain/energy/energyLedger';
import type { LocalDate } from '@/domain/time/localTime';
import type { ChargingStore } from './charging.store';
import { findCurrentSpot, type SpotStores } from './currentSpot';
import type { GearStore } from './gear.store';
import type { StoreDependencies } from './store.types';

type EnergyState = {
  /** Increases whenever stored history changes, so that screens read it again. */
  revision: number;
  /** Increases when an import replaces all history. */
  generation: number;
  hasWriteFailed: boolean;
  loadState: () => Promise<void>;
  /** Stores `sample` and its energy in one transaction. A failure sets `hasWriteFailed`. */
  recordSample: (sample: BmsSample) => Promise<void>;
  readDays: (query: EnergyDayQuery) => Promise<EnergyDay[]>;
  readHours: (date: LocalDate) => Promise<EnergyHour[]>;
};

export type EnergyStore = StoreApi<EnergyState>;

export function createEnergyStore(
  { database }: StoreDependencies,
  stores: SpotStores & { gear: GearStore; charging: ChargingStore },
): EnergyStore {
  let ledger = createEnergyLedger();

  return createStore<EnergyState>((set, get) => {
    async function saveEntries(entries: EnergyEntry[], sample?: BmsSample): Promise<void> {
      try {
        await database.runTransaction(async (sql) => {
          if (sample) await writeSample(sql, sample);
          for (const entry of entries) await addEnergyEntry(sql, entry);
        });
        set({ revision: get().revision + 1, hasWriteFailed: false });
      } catch {
        set({ hasWriteFailed: true });
      }
    }

    stores.charging.subscribe(({ runs }) => {
      const corrections = ledger.reviseCredits(runs);
      if (corrections.length > 0) saveEntries(corrections);
    });

    return {
      revision: 0,
      generation: 0,
      hasWriteFailed: false,
      async loadState() {
        ledger = createEnergyLedger();
        set({ revision: get().revision + 1, generation: get().generation + 1 });
      },
      recordSample(sample) {
        const spot = findCurrentSpot(stores);
        const { gear } = stores.gear.getState();
        const { runs } = stores.charging.getState();
        return saveEntries(spot ? ledger.creditSample(sample, { gear, spot, runs }) : [], sample);
      },
      readDays: (query) => database.runTransaction((sql) => readEnergyDays(sql, query)),
      readHours: (date) => database.runTransaction((sql) => readEnergyHours(sql, date)),
    };
  });
}
