import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import type { SolarSlice } from '@/domain/sun/solarDay';
import {
  containsTime,
  getDurationMs,
  getMidpointMs,
  MS_PER_HOUR,
  type TimeRange,
} from '@/domain/time/timeRange';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme';
import { BottomAxis } from './BottomAxis';
import type { Scale } from './chartGeometry';

export type IrradianceSeries = {
  /** The slices that overlap `range`. */
  slices: readonly SolarSlice[];
  range: TimeRange;
  window: TimeRange | null;
  /** Drawn only when it is inside `range`. */
  marker?: { timeMs: number; irradianceWPerM2: number };
};

type Props = IrradianceSeries & { xScale: Scale; yScale: Scale };

/** Returns the SVG path through each slice's midpoint at the height that `getY` gives. */
export function createSlicePath(
  slices: readonly SolarSlice[],
  xScale: Scale,
  getY: (slice: SolarSlice) => number,
): string {
  return (
    line((slice: SolarSlice) => xScale(getMidpointMs(slice)), getY).curve(curveMonotoneX)(slices) ??
    ''
  );
}

/** The irradiance curve with its clear-sky limit, window, marker and hour labels. */
export function IrradiancePlot({
  slices,
  range,
  window,
  marker,
  xScale,
  yScale,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { formatHourLabel } = useFormatter();
  const clipId = useId();
  const [left, right] = xScale.range();
  const plotBottom = yScale(0);
  const getY = (slice: SolarSlice): number => yScale(slice.irradianceWPerM2);
  const areaPath =
    area((slice: SolarSlice) => xScale(getMidpointMs(slice)), plotBottom, getY).curve(
      curveMonotoneX,
    )(slices) ?? '';
  const tickMinutes = getDurationMs(range) > 15 * MS_PER_HOUR ? 360 : 180;
  const ticks = slices
    .filter((slice) => slice.minuteOfDay % tickMinutes === 0 && containsTime(range, slice.startMs))
    .map((slice) => ({ x: xScale(slice.startMs), label: formatHourLabel(slice.minuteOfDay) }));

  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={areaPath} />
        </ClipPath>
      </Defs>
      <Line x1={left} x2={right} y1={plotBottom} y2={plotBottom} stroke={colors.border} />
      <Path d={areaPath} fill={colors.accent} fillOpacity={0.2} />
      {window && (
        <Rect
          x={xScale(window.startMs)}
          width={xScale(window.endMs) - xScale(window.startMs)}
          height={plotBottom}
          fill={colors.accent}
          clipPath={`url(#${clipId})`}
        />
      )}
      <Path
        d={createSlicePath(slices, xScale, (slice) => yScale(slice.clearSkyWPerM2))}
        fill="none"
        stroke={colors.other}
        strokeDasharray="3 4"
      />
      <Path
        d={createSlicePath(slices, xScale, getY)}
        fill="none"
        stroke={colors.chartStroke}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {marker && marker.timeMs >= range.startMs && marker.timeMs <= range.endMs && (
        <G transform={`translate(${xScale(marker.timeMs)} 0)`}>
          <Line
            y1={yScale(marker.irradianceWPerM2)}
            y2={plotBottom}
            stroke={colors.textPrimary}
            strokeWidth={1.5}
          />
          <Circle
            cy={yScale(marker.irradianceWPerM2)}
            r={6}
            fill={colors.textPrimary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </G>
      )}
      <BottomAxis ticks={ticks} plotBottom={plotBottom} />
    </G>
  );
}
