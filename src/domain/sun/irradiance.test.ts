import { expect, it } from 'vitest';
import { getClearSkyIrradiance, getCloudTransmittance } from './irradiance';

it.each([
  [-5, 0],
  [0, 0],
  [30, 384.6],
  [90, 952.7],
])('gives a clear sky at altitude %d° %d W/m²', (altitudeDeg, expected) => {
  expect(getClearSkyIrradiance(altitudeDeg)).toBeCloseTo(expected, 1);
});

it.each([
  [0, 1],
  [50, 0.929],
  [100, 0.25],
])('lets through at %d%% cloud a fraction of %d', (cloudPct, expected) => {
  expect(getCloudTransmittance(cloudPct)).toBeCloseTo(expected, 3);
});
