import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getDistanceKm,
  type Coordinates,
  type ZonedCoordinates,
} from '@/domain/location/coordinates';
import { chooseGpsTimeZone } from '@/domain/location/timeZoneLookup';
import type { LocationFailure, LocationResult } from '@/services/location/location.types';
import type { LifecycleStore } from './lifecycle.store';
import type { SettingsStore } from './settings.store';
import type { StoreDependencies } from './store.types';

/** A fix closer than this to the stored position is GPS noise. */
const MIN_MOVE_KM = 0.1;
const NO_FIX: LocationResult = { success: false, failure: 'noFix' };

type LocationState = {
  isLocating: boolean;
  /** Why the latest attempt to follow GPS gave no position. */
  failure: LocationFailure | null;
  /** Requests permission and takes one fix. It does not change the position. */
  requestFix: () => Promise<LocationResult>;
  switchToGps: () => Promise<void>;
  /** Takes a new fix when the position follows GPS. It never opens a dialog. */
  refreshGpsPosition: () => Promise<void>;
  choosePosition: (position: ZonedCoordinates) => Promise<void>;
};

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(
  { locationSource, clock }: StoreDependencies,
  stores: { settings: SettingsStore; lifecycle: LifecycleStore },
): LocationStore {
  const { updateSettings } = stores.settings.getState();
  const { runWithSystemDialog } = stores.lifecycle.getState();
  /** Counts choices by hand, so that a slow fix does not replace a later choice. */
  let manualChoiceCount = 0;

  async function saveFix(fix: Coordinates): Promise<void> {
    const { position } = stores.settings.getState().settings;
    const tz = chooseGpsTimeZone(fix, clock.getTimeZone(), clock.getNowMs());
    const isUnchanged =
      position?.source === 'gps' &&
      position.tz === tz &&
      getDistanceKm(position, fix) < MIN_MOVE_KM;
    if (!isUnchanged) await updateSettings({ position: { ...fix, tz, source: 'gps' } });
  }

  return createStore<LocationState>((set, get) => {
    async function followFix(getFix: () => Promise<LocationResult>): Promise<void> {
      const initialChoiceCount = manualChoiceCount;
      set({ isLocating: true, failure: null });
      const result = await getFix();
      if (manualChoiceCount !== initialChoiceCount) return;
      set({ isLocating: false, failure: result.success ? null : result.failure });
      if (result.success) await saveFix(result.coordinates);
    }

    return {
      isLocating: false,
      failure: null,
      requestFix: () =>
        runWithSystemDialog(locationSource.requestPermission)
          .then(locationSource.getFix)
          .catch(() => NO_FIX),
      switchToGps: () => followFix(get().requestFix),
      async refreshGpsPosition() {
        const followsGps = stores.settings.getState().settings.position?.source === 'gps';
        if (followsGps && !get().isLocating)
          await followFix(() => locationSource.getFix().catch(() => NO_FIX));
      },
      async choosePosition({ lat, lon, tz }) {
        manualChoiceCount += 1;
        set({ isLocating: false, failure: null });
        await updateSettings({ position: { lat, lon, tz, source: 'manual' } });
      },
    };
  });
}
