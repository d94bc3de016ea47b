import { arc } from 'd3-shape';
import type { BandHours, SunBand } from '@/domain/aim/aimTarget';
import { getTurnDeg, toRadians } from '@/domain/math/angles';
import type { ColorName } from '@/lib/theme';

export const BAND_THICKNESS = 24;
export const BAND_HALF_WIDTH_DEG = 10;
/** Bands closer than this would cover each other's label. */
const MIN_BAND_SEPARATION_DEG = 24;

export const BAND_STYLES: Record<BandHours, { label: string; color: ColorName }> = {
  0: { label: 'Now', color: 'accent' },
  3: { label: '+3 h', color: 'bandIn3Hours' },
  6: { label: '+6 h', color: 'bandIn6Hours' },
};

/** Returns the offset from the dial's centre, with north up. */
export function getDialPoint(bearingDeg: number, radius: number): { x: number; y: number } {
  return {
    x: radius * Math.sin(toRadians(bearingDeg)),
    y: -radius * Math.cos(toRadians(bearingDeg)),
  };
}

/** Returns the path of a sector at the origin, between two bearings. */
export function createSectorPath(fromDeg: number, toDeg: number, radius: number): string {
  const angles = { startAngle: toRadians(fromDeg), endAngle: toRadians(toDeg) };
  return arc()({ ...angles, innerRadius: 0, outerRadius: radius }) ?? '';
}

/** Returns each band's ring, where 0 is the outermost. In the tropics, bands share an azimuth. */
export function assignBandRings(bands: readonly SunBand[]): number[] {
  const ringIndexes: number[] = [];
  for (const { sun } of bands) {
    const occupiedRings = ringIndexes.filter(
      (_, index) =>
        Math.abs(getTurnDeg(bands[index].sun.azimuthDeg, sun.azimuthDeg)) < MIN_BAND_SEPARATION_DEG,
    );
    ringIndexes.push(bands.findIndex((_, ringIndex) => !occupiedRings.includes(ringIndex)));
  }
  return ringIndexes;
}
