import type { Coordinates } from '@/domain/location/coordinates';

export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'noFix';

export type LocationResult =
  { success: true; coordinates: Coordinates } | { success: false; failure: LocationFailure };

export type LocationSource = {
  /** Asks for location while the app is in use. `getFix` reports a refusal. */
  requestPermission: () => Promise<void>;
  /** Takes one high-accuracy fix, with a timeout. It never opens a dialog. */
  getFix: () => Promise<LocationResult>;
};
