import type { Coordinates } from '../location/coordinates';
import type { SkyDirection } from '../math/vector';
import type { Weather, WeatherLookup } from '../weather/weatherLookup';
import { getClearSkyIrradiance, getCloudTransmittance } from './irradiance';
import { getSunPosition } from './sunPosition';

export type SolarConditions = {
  sun: SkyDirection;
  weather: Weather;
  clearSkyWPerM2: number;
  /** Horizontal irradiance after cloud. */
  irradianceWPerM2: number;
};

export function getSolarConditions(
  timeMs: number,
  coordinates: Coordinates,
  getWeather: WeatherLookup,
): SolarConditions {
  const sun = getSunPosition(timeMs, coordinates);
  const weather = getWeather(timeMs);
  const clearSkyWPerM2 = getClearSkyIrradiance(sun.altitudeDeg);
  const irradianceWPerM2 = clearSkyWPerM2 * getCloudTransmittance(weather.cloudPct ?? 0);
  return { sun, weather, clearSkyWPerM2, irradianceWPerM2 };
}

/** Returns irradiance as a percentage of the clear-sky value; null when the sun is down. */
export function getEfficiencyPct({ sun, weather }: SolarConditions): number | null {
  return sun.altitudeDeg > 0 ? 100 * getCloudTransmittance(weather.cloudPct ?? 0) : null;
}
