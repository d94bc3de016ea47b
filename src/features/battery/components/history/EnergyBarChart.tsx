import { scaleLinear } from 'd3-scale';
import { stack } from 'd3-shape';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import type { EnergyTotals } from '@/domain/energy/energy.schema';
import {
  ENERGY_SOURCES,
  getChargeWh,
  getSourceWh,
  listCreditedSources,
  sumTotals,
  ZERO_TOTALS,
  type EnergySource,
} from '@/domain/energy/energyTotals';
import { SOURCE_LABELS } from '@/lib/format/gearText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme, type ColorName } from '@/lib/theme';
import { BottomAxis } from '@/shared/components/charts/BottomAxis';
import { ChartFrame } from '@/shared/components/charts/ChartFrame';
import { AXIS_HEIGHT, useChartWidth } from '@/shared/components/charts/chartGeometry';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { ValueAxis } from '@/shared/components/charts/ValueAxis';

const HEIGHT = 176;
const PLOT_BOTTOM = HEIGHT - AXIS_HEIGHT;
const BAR_WIDTH_FRACTION = 0.62;
const MIN_AXIS_WH = 10;

/** `totals` is undefined for a period that was not observed. */
export type EnergyBar = {
  title: string;
  axisLabel?: string;
  totals: EnergyTotals | undefined;
  isFaded?: boolean;
};

type Segment = { color: ColorName; fromWh: number; toWh: number };

const stackSources = stack<EnergyTotals, EnergySource>().keys(ENERGY_SOURCES).value(getSourceWh);

/** Stacks the sources above zero and the draw below it. */
function listSegments(totals: EnergyTotals): Segment[] {
  const segments: Segment[] = [
    ...stackSources([totals]).map((series) => ({
      color: series.key,
      fromWh: series[0][0],
      toWh: series[0][1],
    })),
    { color: 'draw', fromWh: -totals.drawWh, toWh: 0 },
  ];
  return segments.filter(({ fromWh, toWh }) => toWh > fromWh);
}

export function EnergyBarChart({ bars }: { bars: EnergyBar[] }): ReactElement {
  const { colors } = useTheme();
  const { formatNumber, formatEnergy } = useFormatter();
  const width = useChartWidth();
  const barTotals = bars.map((bar) => bar.totals ?? ZERO_TOTALS);
  const overall = sumTotals(barTotals);
  const xScale = scaleLinear([0, bars.length], [42, width]);
  const yScale = scaleLinear(
    [
      -Math.max(...barTotals.map((totals) => totals.drawWh)),
      Math.max(MIN_AXIS_WH, ...barTotals.map(getChargeWh)),
    ],
    [PLOT_BOTTOM, 8],
  ).nice(4);
  const barWidth = (xScale(1) - xScale(0)) * BAR_WIDTH_FRACTION;

  function describeTotals(totals: EnergyTotals | undefined): string {
    return totals
      ? `${formatEnergy(getChargeWh(totals))} in, ${formatEnergy(totals.drawWh)} out`
      : 'not observed';
  }

  function getReadout(barPosition: number): string {
    const bar = bars[Math.min(Math.floor(barPosition), bars.length - 1)];
    return `${bar.title} · ${describeTotals(bar.totals)}`;
  }

  return (
    <>
      <ChartFrame
        height={HEIGHT}
        summary={`Energy chart. In total ${describeTotals(overall)}.`}
        xScale={xScale}
        getReadout={getReadout}
      >
        <ValueAxis
          xScale={xScale}
          yScale={yScale}
          values={yScale.ticks(4)}
          formatLeftLabel={(energyWh) => formatNumber(Math.abs(energyWh))}
        />
        {bars.map((bar, index) => (
          <G key={bar.title} opacity={bar.isFaded ? 0.6 : 1}>
            {listSegments(barTotals[index]).map(({ color, fromWh, toWh }) => (
              <Rect
                key={color}
                x={xScale(index + 0.5) - barWidth / 2}
                y={yScale(toWh) + 0.5}
                width={barWidth}
                height={Math.max(0, yScale(fromWh) - yScale(toWh) - 1)}
                rx={Math.min(4, barWidth / 3)}
                fill={colors[color]}
              />
            ))}
          </G>
        ))}
        <BottomAxis
          plotBottom={PLOT_BOTTOM}
          ticks={bars.flatMap(({ axisLabel }, index) =>
            axisLabel ? { x: xScale(index + 0.5), label: axisLabel } : [],
          )}
        />
      </ChartFrame>
      <ChartLegend
        entries={[
          ...listCreditedSources(overall).map((source) => ({
            label: SOURCE_LABELS[source],
            color: source,
          })),
          { label: 'Drawn', color: 'draw' },
        ]}
      />
    </>
  );
}
