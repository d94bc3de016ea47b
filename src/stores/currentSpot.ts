import { resolveCurrentSpot, type CurrentSpot } from '@/domain/location/currentSpot';
import type { SettingsStore } from './settings.store';
import type { SpotStore } from './spot.store';

export type SpotStores = { settings: SettingsStore; spot: SpotStore };

/** Returns null until onboarding has set a position. */
export function findCurrentSpot(stores: SpotStores): CurrentSpot | null {
  const { position } = stores.settings.getState().settings;
  return position && resolveCurrentSpot(position, stores.spot.getState().spots);
}
