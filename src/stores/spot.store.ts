import { createStore, type StoreApi } from 'zustand/vanilla';
import { readSpots, removeSpot, writeSpot } from '@/database/spot.repository';
import type { Spot } from '@/domain/location/spot.schema';
import { removeRecord, upsertRecord } from '@/domain/records/records';
import type { StoreDependencies } from './store.types';

type SpotState = {
  spots: Spot[];
  loadState: () => Promise<void>;
  saveSpot: (spot: Spot) => Promise<void>;
  deleteSpot: (id: string) => Promise<void>;
};

export type SpotStore = StoreApi<SpotState>;

export function createSpotStore({ database }: StoreDependencies): SpotStore {
  return createStore<SpotState>((set, get) => ({
    spots: [],
    async loadState() {
      set({ spots: await database.runTransaction(readSpots) });
    },
    async saveSpot(spot) {
      await database.runTransaction((sql) => writeSpot(sql, spot));
      set({ spots: upsertRecord(get().spots, spot) });
    },
    async deleteSpot(id) {
      await database.runTransaction((sql) => removeSpot(sql, id));
      set({ spots: removeRecord(get().spots, id) });
    },
  }));
}
