import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteExpiredSamples, readLatestSamples } from '@/database/sample.repository';
import type { BmsReading, BmsSample } from '@/domain/bms/bms.types';
import { toBmsSample } from '@/domain/bms/bmsReading';
import type { Battery } from '@/domain/gear/gear.schema';
import { logFailure } from '@/lib/logging';
import type { Unsubscribe } from '@/lib/subscription';
import type { MonitorState } from '@/services/bms/bms.types';
import type { ChargeStore } from './charge.store';
import type { EnergyStore } from './energy.store';
import type { GearStore } from './gear.store';
import type { StoreDependencies } from './store.types';

export type ConnectionResult = Exclude<MonitorState, 'connecting'>;

type PairingCandidate = { deviceId: string; batteryId: string };

type MonitorStoreState = {
  stateByDeviceId: Record<string, MonitorState | undefined>;
  /** Each battery's latest sample, which stays after its monitor disconnects. */
  sampleByBatteryId: Record<string, BmsSample | undefined>;
  /** A device that is connected on trial. It is paired once it sends a reading. */
  pairingCandidate: PairingCandidate | null;
  loadState: () => Promise<void>;
  /** Sets the candidate until the returned function is called, and reports its first result. */
  tryCandidate: (
    candidate: PairingCandidate,
    onResult: (result: ConnectionResult) => void,
  ) => Unsubscribe;
  connectMonitor: (deviceId: string) => Unsubscribe;
};

export type MonitorStore = StoreApi<MonitorStoreState>;

/** Returns null when `battery` has no paired monitor. */
export function selectMonitorState(
  state: MonitorStoreState,
  { bleDeviceId }: Battery,
): MonitorState | null {
  return bleDeviceId === null ? null : (state.stateByDeviceId[bleDeviceId] ?? 'disconnected');
}

export function selectLiveSample(
  state: MonitorStoreState,
  battery: Battery,
): BmsSample | undefined {
  return selectMonitorState(state, battery) === 'connected'
    ? state.sampleByBatteryId[battery.id]
    : undefined;
}

export function createMonitorStore(
  { bmsLink, clock, database }: StoreDependencies,
  stores: { gear: GearStore; charge: ChargeStore; energy: EnergyStore },
): MonitorStore {
  return createStore<MonitorStoreState>((set, get, store) => {
    function setMonitorState(deviceId: string, state: MonitorState | undefined): void {
      set({ stateByDeviceId: { ...get().stateByDeviceId, [deviceId]: state } });
    }

    function findBatteryId(deviceId: string): string | undefined {
      const { pairingCandidate } = get();
      if (pairingCandidate?.deviceId === deviceId) return pairingCandidate.batteryId;
      return stores.gear
        .getState()
        .gear.batteries.find(({ bleDeviceId }) => bleDeviceId === deviceId)?.id;
    }

    function handleReading(deviceId: string, reading: BmsReading): void {
      const batteryId = findBatteryId(deviceId);
      if (batteryId === undefined) return;
      const sample = toBmsSample(reading, batteryId, clock.getNowMs());
      set({ sampleByBatteryId: { ...get().sampleByBatteryId, [batteryId]: sample } });
      stores.energy.getState().recordSample(sample);
      stores.charge
        .getState()
        .saveReadings({ [batteryId]: sample.soc }, sample.timeMs)
        .catch(logFailure('Saving the monitor charge'));
    }

    return {
      stateByDeviceId: {},
      sampleByBatteryId: {},
      pairingCandidate: null,
      async loadState() {
        const samples = await database.runTransaction(readLatestSamples);
        set({
          sampleByBatteryId: Object.fromEntries(
            samples.map((sample) => [sample.batteryId, sample]),
          ),
        });
        // A full disk must not prevent the app from opening.
        await database
          .runTransaction((sql) => deleteExpiredSamples(sql, clock.getNowMs()))
          .catch(logFailure('Deleting expired samples'));
      },
      tryCandidate(candidate, onResult) {
        const { deviceId } = candidate;
        // A device that is already paired keeps its connection, so its stale state is reset.
        setMonitorState(deviceId, 'connecting');
        set({ pairingCandidate: candidate });
        const stopWaiting = store.subscribe(({ stateByDeviceId }) => {
          const state = stateByDeviceId[deviceId] ?? 'connecting';
          if (state === 'connecting') return;
          stopWaiting();
          onResult(state);
        });
        return () => {
          stopWaiting();
          set({ pairingCandidate: null });
        };
      },
      connectMonitor(deviceId) {
        setMonitorState(deviceId, 'connecting');
        const disconnectMonitor = bmsLink.connect(deviceId, {
          onState: (state) => setMonitorState(deviceId, state),
          onSample: (reading) => handleReading(deviceId, reading),
        });
        return () => {
          disconnectMonitor();
          setMonitorState(deviceId, undefined);
        };
      },
    };
  });
}
