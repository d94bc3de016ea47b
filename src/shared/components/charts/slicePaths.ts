import { area, curveMonotoneX, line } from 'd3-shape';
import type { SolarSlice } from '@/domain/sun/solarDay';
import { getMidpointMs } from '@/domain/time/timeRange';
import type { Scale } from './chartGeometry';

type GetY = (slice: SolarSlice) => number;

/** Returns the SVG path through each slice's midpoint at the height that `getY` gives. */
export function createSliceLine(slices: readonly SolarSlice[], xScale: Scale, getY: GetY): string {
  const getX = (slice: SolarSlice): number => xScale(getMidpointMs(slice));
  return line(getX, getY).curve(curveMonotoneX)(slices) ?? '';
}

/** Returns the area between that line and `plotBottom`. */
export function createSliceArea(
  slices: readonly SolarSlice[],
  xScale: Scale,
  getY: GetY,
  plotBottom: number,
): string {
  const getX = (slice: SolarSlice): number => xScale(getMidpointMs(slice));
  return area(getX, plotBottom, getY).curve(curveMonotoneX)(slices) ?? '';
}
