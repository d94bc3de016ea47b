import { createStore, type StoreApi } from 'zustand/vanilla';
import { readChargingRuns, writeChargingRun } from '@/database/chargingRun.repository';
import type { ChargingRun, ChargingRunKind } from '@/domain/charging/chargingRun.schema';
import { findActiveRun } from '@/domain/charging/chargingRuns';
import { MS_PER_DAY, MS_PER_HOUR, type TimeRange } from '@/domain/time/timeRange';
import { createSerialQueue } from '@/lib/serialQueue';
import type { ClockStore } from './clock.store';
import type { StoreDependencies } from './store.types';

const DEFAULT_RUN_DURATION_MS = 2 * MS_PER_HOUR;

type ChargingState = {
  /** The generator runs and drives since a day before launch. */
  runs: ChargingRun[];
  /** Identifies the latest drive that came from motion and not from the switch. */
  detectedDriveStartMs: number | null;
  loadState: () => Promise<void>;
  saveRun: (run: ChargingRun) => Promise<void>;
  setRunActive: (kind: ChargingRunKind, isActive: boolean) => Promise<void>;
  /** Ignores a drive that the user has switched on or off by hand. */
  saveDetectedDrive: (drive: TimeRange) => Promise<void>;
};

export type ChargingStore = StoreApi<ChargingState>;

export function createChargingStore(
  { clock, database }: StoreDependencies,
  stores: { clock: ClockStore },
): ChargingStore {
  const enqueueTask = createSerialQueue();
  let lastDriveSwitchMs = 0;

  return createStore<ChargingState>((set, get) => ({
    runs: [],
    detectedDriveStartMs: null,
    async loadState() {
      const sinceMs = clock.getNowMs() - MS_PER_DAY;
      set({ runs: await database.runTransaction((sql) => readChargingRuns(sql, sinceMs)) });
    },
    async saveRun(run) {
      await database.runTransaction((sql) => writeChargingRun(sql, run));
      const otherRuns = get().runs.filter(
        ({ kind, startMs }) => kind !== run.kind || startMs !== run.startMs,
      );
      set({ runs: [...otherRuns, run] });
    },
    setRunActive: (kind, isActive) =>
      enqueueTask(async () => {
        const nowMs = stores.clock.getState().syncClock();
        const activeRun = findActiveRun(get().runs, kind, nowMs);
        if (kind === 'drive') lastDriveSwitchMs = nowMs;
        if (activeRun && !isActive) await get().saveRun({ ...activeRun, endMs: nowMs });
        if (!activeRun && isActive) {
          await get().saveRun({ kind, startMs: nowMs, endMs: nowMs + DEFAULT_RUN_DURATION_MS });
        }
      }),
    async saveDetectedDrive(drive) {
      const activeDrive = findActiveRun(get().runs, 'drive', clock.getNowMs());
      const isManualDriveActive =
        activeDrive !== undefined && activeDrive.startMs !== drive.startMs;
      if (isManualDriveActive || drive.startMs < lastDriveSwitchMs) return;
      set({ detectedDriveStartMs: drive.startMs });
      await get().saveRun({ kind: 'drive', ...drive });
    },
  }));
}
