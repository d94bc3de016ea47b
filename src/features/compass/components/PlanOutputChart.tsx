import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import type { AimStep } from '@/domain/aim/aimPlan';
import { deployPanels, getSolarW } from '@/domain/power/powerSystem';
import type { SolarSlice } from '@/domain/sun/solarDay';
import { filterOverlapping, getMidpointMs, getRangeAt } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme';
import { ChartFrame } from '@/shared/components/charts/ChartFrame';
import {
  AXIS_HEIGHT,
  createTimeScale,
  useChartWidth,
} from '@/shared/components/charts/chartGeometry';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { HourAxis } from '@/shared/components/charts/HourAxis';
import { createSliceArea, createSliceLine } from '@/shared/components/charts/slicePaths';

const HEIGHT = 130;
const PLOT_BOTTOM = HEIGHT - AXIS_HEIGHT;

/** The output that a plan gives over its daylight, beside that of flat panels. */
export function PlanOutputChart({ steps }: { steps: AimStep[] }): ReactElement {
  const { colors } = useTheme();
  const { formatNumber, formatTime } = useFormatter();
  const { spot, timeline } = useDayForecast();
  const system = usePowerSystem();
  const width = useChartWidth();

  const range = { startMs: steps[0].startMs, endMs: steps[steps.length - 1].endMs };
  const slices = filterOverlapping(timeline.slices, range);
  const getFlatW = (slice: SolarSlice): number => getSolarW(deployPanels(system), slice);
  const getPlanW = (slice: SolarSlice): number =>
    getSolarW(deployPanels(system, getRangeAt(steps, getMidpointMs(slice)).aim), slice);
  const peakW = Math.max(...slices.map(getPlanW));
  const xScale = createTimeScale(range, 0, width);
  const yScale = scaleLinear([0, Math.max(peakW, ...slices.map(getFlatW))], [PLOT_BOTTOM, 4]);
  const getPlanY = (slice: SolarSlice): number => yScale(getPlanW(slice));

  function getReadout(timeMs: number): string {
    const slice = getRangeAt(slices, timeMs);
    return `${formatTime(slice.startMs, spot.tz)} · ${formatNumber(getPlanW(slice))} W, flat ${formatNumber(getFlatW(slice))} W`;
  }

  return (
    <>
      <ChartFrame
        height={HEIGHT}
        summary={`Output chart. This plan peaks at ${formatNumber(peakW)} watts.`}
        xScale={xScale}
        getReadout={getReadout}
      >
        <Path
          d={createSliceArea(slices, xScale, getPlanY, PLOT_BOTTOM)}
          fill={colors.accent}
          fillOpacity={0.45}
        />
        {steps.slice(1).map(({ startMs }) => (
          <Line
            key={startMs}
            x1={xScale(startMs)}
            x2={xScale(startMs)}
            y2={PLOT_BOTTOM}
            stroke={colors.chartStroke}
          />
        ))}
        <Path
          d={createSliceLine(slices, xScale, (slice) => yScale(getFlatW(slice)))}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path
          d={createSliceLine(slices, xScale, getPlanY)}
          fill="none"
          stroke={colors.chartStroke}
          strokeWidth={2.5}
        />
        <HourAxis slices={slices} xScale={xScale} plotBottom={PLOT_BOTTOM} />
      </ChartFrame>
      <ChartLegend
        entries={[
          { label: 'Output with this plan', color: 'chartStroke' },
          { label: 'Flat', color: 'textPrimary' },
        ]}
      />
    </>
  );
}
