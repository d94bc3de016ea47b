import type { ZonedCoordinates } from '@/domain/location/coordinates';

export type Campsite = ZonedCoordinates & { name: string };

export const BIRDSVILLE: Campsite = {
  name: 'Birdsville',
  lat: -25.9,
  lon: 139.35,
  tz: 'Australia/Brisbane',
};
export const MUNGERANNIE: Campsite = {
  name: 'Mungerannie',
  lat: -28.02,
  lon: 138.66,
  tz: 'Australia/Adelaide',
};
export const CLAYTON: Campsite = {
  name: 'Clayton',
  lat: -29.28,
  lon: 138.38,
  tz: 'Australia/Adelaide',
};
export const MARREE: Campsite = {
  name: 'Marree',
  lat: -29.65,
  lon: 138.06,
  tz: 'Australia/Adelaide',
};
export const WINDORAH: Campsite = {
  name: 'Windorah',
  lat: -25.42,
  lon: 142.65,
  tz: 'Australia/Brisbane',
};
export const TROMSO: Campsite = { name: 'Tromsø', lat: 69.65, lon: 18.96, tz: 'Europe/Oslo' };
