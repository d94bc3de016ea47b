import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createSequence } from '@/domain/math/numbers';
import type { SolarSlice } from '@/domain/sun/solarDay';
import type { TimeRange } from '@/domain/time/timeRange';
import { formatAngle } from '@/lib/format/directionText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { ChartFrame } from '@/shared/components/charts/ChartFrame';
import {
  AXIS_HEIGHT,
  createTimeScale,
  useChartWidth,
} from '@/shared/components/charts/chartGeometry';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { IrradiancePlot, type IrradianceSeries } from '@/shared/components/charts/IrradiancePlot';
import { summarizeIrradiance } from '@/shared/components/charts/irradianceSummary';
import { RangeBands } from '@/shared/components/charts/RangeBands';
import { createSliceLine } from '@/shared/components/charts/slicePaths';
import { ValueAxis } from '@/shared/components/charts/ValueAxis';

const HEIGHT = 250;
/** Both axes share their grid lines: 1° of altitude is drawn as 10 W/m². */
const W_PER_M2_PER_DEG = 10;
const GRID_STEP_W_PER_M2 = 200;

type Props = {
  series: IrradianceSeries;
  peakRanges: TimeRange[];
  tz: string;
  onScrub: (timeMs: number | null) => void;
};

function getScaledAltitude({ sun }: SolarSlice): number {
  return Math.max(0, sun.altitudeDeg) * W_PER_M2_PER_DEG;
}

export function SunPathChart({ series, peakRanges, tz, onScrub }: Props): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const width = useChartWidth();
  const { slices, range, window } = series;
  const highestValue = Math.max(
    1,
    ...slices.flatMap((slice) => [slice.clearSkyWPerM2, getScaledAltitude(slice)]),
  );
  const axisMax = Math.ceil(highestValue / GRID_STEP_W_PER_M2) * GRID_STEP_W_PER_M2;
  const xScale = createTimeScale(range, 36, width - 34);
  const yScale = scaleLinear([0, axisMax], [HEIGHT - AXIS_HEIGHT, 16]);

  return (
    <Card>
      <ChartFrame
        height={HEIGHT}
        summary={summarizeIrradiance(series, tz, formatter)}
        xScale={xScale}
        onScrub={onScrub}
      >
        <RangeBands ranges={peakRanges} xScale={xScale} plotBottom={yScale(0)} color="highlight" />
        <ValueAxis
          xScale={xScale}
          yScale={yScale}
          values={createSequence(0, axisMax, GRID_STEP_W_PER_M2)}
          formatLeftLabel={String}
          formatRightLabel={(value) =>
            value <= 90 * W_PER_M2_PER_DEG ? formatAngle(value / W_PER_M2_PER_DEG) : ''
          }
        />
        <IrradiancePlot {...series} xScale={xScale} yScale={yScale} />
        <Path
          d={createSliceLine(slices, xScale, (slice) => yScale(getScaledAltitude(slice)))}
          fill="none"
          stroke={colors.info}
          strokeWidth={1.5}
        />
      </ChartFrame>
      <ChartLegend
        entries={[
          { label: 'Irradiance, W/m²', color: 'chartStroke' },
          { label: 'Altitude', color: 'info' },
          { label: 'Clear sky', color: 'other' },
          { label: 'Peak hours', color: 'highlight', isHidden: peakRanges.length === 0 },
          { label: 'Best window', color: 'chartWindow', isHidden: !window },
        ]}
      />
    </Card>
  );
}
