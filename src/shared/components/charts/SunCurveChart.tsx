import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { filterOverlapping, getRangeAt } from '@/domain/time/timeRange';
import { useFormatter } from '@/lib/format/useFormatter';
import { ChartFrame } from './ChartFrame';
import { AXIS_HEIGHT, createTimeScale, useChartWidth } from './chartGeometry';
import { IrradiancePlot, type IrradianceSeries } from './IrradiancePlot';
import { summarizeIrradiance } from './irradianceSummary';

/** Keeps the curve of a very weak sun from filling the chart. */
const MIN_SCALE_W_PER_M2 = 100;
const MARKER_MARGIN = 7;

type Props = IrradianceSeries & { tz: string; height?: number };

/** A compact chart of one day's irradiance. */
export function SunCurveChart({ tz, height = 108, ...props }: Props): ReactElement {
  const formatter = useFormatter();
  const width = useChartWidth();
  const slices = filterOverlapping(props.slices, props.range);
  const series = { ...props, slices };
  const maxWPerM2 = Math.max(MIN_SCALE_W_PER_M2, ...slices.map((slice) => slice.clearSkyWPerM2));
  const xScale = createTimeScale(series.range, MARKER_MARGIN, width - MARKER_MARGIN);
  const yScale = scaleLinear([0, maxWPerM2], [height - AXIS_HEIGHT, MARKER_MARGIN]);

  function getReadout(timeMs: number): string {
    const slice = getRangeAt(slices, timeMs);
    return `${formatter.formatTime(slice.startMs, tz)} · ${formatter.formatNumber(slice.irradianceWPerM2)} W/m²`;
  }

  return (
    <ChartFrame
      height={height}
      summary={summarizeIrradiance(series, tz, formatter)}
      xScale={xScale}
      getReadout={getReadout}
    >
      <IrradiancePlot {...series} xScale={xScale} yScale={yScale} />
    </ChartFrame>
  );
}
