import type { Coordinates } from '@/domain/location/coordinates';
import type { LocationFailure, LocationSource } from '@/services/location/location.types';
import { createPendingPromise } from './pendingPromise';

export const LOCATION_MODES = [
  'granted',
  'hang',
  'noFix',
  'denied',
  'blocked',
  'servicesOff',
] as const satisfies ('granted' | 'hang' | LocationFailure)[];

export type FakeLocationSource = LocationSource & {
  mode: (typeof LOCATION_MODES)[number];
  coordinates: Coordinates;
  fixCount: number;
};

export function createFakeLocationSource(coordinates: Coordinates): FakeLocationSource {
  const source: FakeLocationSource = {
    mode: 'granted',
    coordinates,
    fixCount: 0,
    requestPermission: async () => undefined,
    async getFix() {
      source.fixCount += 1;
      if (source.mode === 'hang') return createPendingPromise();
      if (source.mode !== 'granted') return { success: false, failure: source.mode };
      const { lat, lon } = source.coordinates;
      return { success: true, coordinates: { lat, lon } };
    },
  };
  return source;
}
