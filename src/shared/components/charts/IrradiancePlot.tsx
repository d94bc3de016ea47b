import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import type { SolarSlice } from '@/domain/sun/solarDay';
import type { TimeRange } from '@/domain/time/timeRange';
import { useTheme } from '@/lib/theme';
import type { Scale } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { HourAxis } from './HourAxis';
import { createSliceArea, createSliceLine } from './slicePaths';

export type IrradianceSeries = {
  /** The slices that overlap `range`. */
  slices: readonly SolarSlice[];
  range: TimeRange;
  window: TimeRange | null;
  /** Drawn only when it is inside `range`. */
  marker?: { timeMs: number; irradianceWPerM2: number };
};

type Props = IrradianceSeries & { xScale: Scale; yScale: Scale };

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
  const clipId = useId();
  const [left, right] = xScale.range();
  const plotBottom = yScale(0);
  const getY = (slice: SolarSlice): number => yScale(slice.irradianceWPerM2);
  const areaPath = createSliceArea(slices, xScale, getY, plotBottom);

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
          fill={colors.chartWindow}
          clipPath={`url(#${clipId})`}
        />
      )}
      <Path
        d={createSliceLine(slices, xScale, (slice) => yScale(slice.clearSkyWPerM2))}
        fill="none"
        stroke={colors.other}
        strokeDasharray="3 4"
      />
      <Path
        d={createSliceLine(slices, xScale, getY)}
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
      {slices.every((slice) => slice.irradianceWPerM2 === 0) && (
        <ChartLabel x={(left + right) / 2} y={plotBottom / 2} textAnchor="middle">
          The sun stays below the horizon
        </ChartLabel>
      )}
      <HourAxis slices={slices} xScale={xScale} plotBottom={plotBottom} />
    </G>
  );
}
