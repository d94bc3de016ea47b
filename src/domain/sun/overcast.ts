import type { Weather } from '../weather/weatherLookup';
import { getCloudTransmittance } from './irradiance';
import type { SolarSlice } from './solarDay';

const OVERCAST_WEATHER: Weather = { source: 'manual', cloudPct: 100, tempC: null };
export const OVERCAST_TRANSMITTANCE = getCloudTransmittance(100);

/** Returns `slices` under 100% cloud, reusing their sun positions. */
export function toOvercastSlices(slices: readonly SolarSlice[]): SolarSlice[] {
  return slices.map((slice) => {
    if (slice.clearSkyWPerM2 === 0) return slice;
    const irradianceWPerM2 = slice.clearSkyWPerM2 * OVERCAST_TRANSMITTANCE;
    return { ...slice, weather: OVERCAST_WEATHER, irradianceWPerM2 };
  });
}
