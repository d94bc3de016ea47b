import * as Location from 'expo-location';
import type { Coordinates } from '@/domain/location/coordinates';
import { toPermissionState } from '../permission';
import type { LocationSource } from './location.types';

/** A cold fix without a network is slow, and no screen blocks on it. */
const FIX_TIMEOUT_MS = 60_000;

/** Watches for one position, because `getCurrentPositionAsync` has no timeout and can hang. */
async function waitForFix(): Promise<Coordinates | null> {
  let resolveFix: (coordinates: Coordinates | null) => void;
  const fix = new Promise<Coordinates | null>((resolve) => {
    resolveFix = resolve;
  });
  const subscription = await Location.watchPositionAsync(
    { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false },
    ({ coords }) => resolveFix({ lat: coords.latitude, lon: coords.longitude }),
  );
  const timer = setTimeout(() => resolveFix(null), FIX_TIMEOUT_MS);
  const coordinates = await fix;
  clearTimeout(timer);
  subscription.remove();
  return coordinates;
}

export function createLocationSource(): LocationSource {
  return {
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async getFix() {
      // iOS reports the permission as denied while services are off, so services come first.
      if (!(await Location.hasServicesEnabledAsync()))
        return { success: false, failure: 'servicesOff' };
      const permission = toPermissionState(await Location.getForegroundPermissionsAsync());
      if (permission !== 'granted') return { success: false, failure: permission };
      const coordinates = await waitForFix();
      return coordinates ? { success: true, coordinates } : { success: false, failure: 'noFix' };
    },
  };
}
