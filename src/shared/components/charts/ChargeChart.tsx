import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { getLastPoint, getLowestSoc, getSocAt } from '@/domain/battery/chargeCurve';
import type { ChargePoint } from '@/domain/battery/chargeProjection';
import { getLocalDate } from '@/domain/time/localTime';
import type { TimeRange } from '@/domain/time/timeRange';
import { formatDatePattern } from '@/lib/format/formatter';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme';
import { BottomAxis } from './BottomAxis';
import { ChartFrame } from './ChartFrame';
import { AXIS_HEIGHT, createTimeScale, useChartWidth } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { RangeBands } from './RangeBands';
import { ValueAxis } from './ValueAxis';

const LABEL_CLEARANCE = 20;
const SIZES = { compact: { height: 100, left: 5 }, large: { height: 200, left: 40 } };

type Props = {
  points: readonly ChargePoint[];
  /** A second, dashed curve. */
  comparisonPoints?: readonly ChargePoint[];
  warningSoc: number;
  tz: string;
  ticks: readonly { timeMs: number; label: string }[];
  shadedRanges?: readonly TimeRange[];
  size?: keyof typeof SIZES;
};

/** Projected charge over time, with the warning level. */
export function ChargeChart({
  points,
  comparisonPoints,
  warningSoc,
  tz,
  ticks,
  shadedRanges = [],
  size = 'compact',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { formatNumber, formatTime } = useFormatter();
  const width = useChartWidth();
  const { height, left } = SIZES[size];
  const plotBottom = height - AXIS_HEIGHT;
  const [start] = points;
  const end = getLastPoint(points);
  const lowestSoc = getLowestSoc(points);
  const color = lowestSoc < warningSoc ? colors.danger : colors.success;

  const xScale = createTimeScale({ startMs: start.timeMs, endMs: end.timeMs }, left, width);
  const yScale = scaleLinear([0, 100], [plotBottom, 7]);
  const getX = (point: ChargePoint): number => xScale(point.timeMs);
  const getY = (point: ChargePoint): number => yScale(point.soc);
  const warningY = yScale(warningSoc);
  const isCurveOverLabel = getY(start) > warningY - LABEL_CLEARANCE && getY(start) <= warningY;
  const summary = `Charge chart, from ${formatNumber(start.soc)}% to ${formatNumber(end.soc)}%. The lowest is ${formatNumber(lowestSoc)}%.`;

  function getReadout(timeMs: number): string {
    const weekday = formatDatePattern(getLocalDate(timeMs, tz), 'ccc');
    return `${weekday} ${formatTime(timeMs, tz)} · ${formatNumber(getSocAt(points, timeMs))}%`;
  }

  return (
    <ChartFrame height={height} summary={summary} xScale={xScale} getReadout={getReadout}>
      <RangeBands
        ranges={shadedRanges}
        xScale={xScale}
        plotBottom={plotBottom}
        color="surfaceMuted"
      />
      {size === 'large' && (
        <ValueAxis
          xScale={xScale}
          yScale={yScale}
          values={[0, warningSoc, (warningSoc + 100) / 2, 100]}
          formatLeftLabel={(soc) => `${soc}%`}
        />
      )}
      <Path d={area(getX, plotBottom, getY)(points) ?? ''} fill={color} fillOpacity={0.11} />
      <Line
        x1={left}
        x2={width}
        y1={warningY}
        y2={warningY}
        stroke={colors.danger}
        strokeDasharray="3 4"
      />
      {comparisonPoints && (
        <Path
          d={line(getX, getY)(comparisonPoints) ?? ''}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
      <Path
        d={line(getX, getY)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={getX(start)} cy={getY(start)} r={5} fill={color} />
      {size === 'compact' && (
        <ChartLabel x={left + 8} y={isCurveOverLabel ? warningY + 12 : warningY - 5}>
          {`${warningSoc}% limit`}
        </ChartLabel>
      )}
      <BottomAxis
        ticks={ticks.map(({ timeMs, label }) => ({ x: xScale(timeMs), label }))}
        plotBottom={plotBottom}
      />
    </ChartFrame>
  );
}
