import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { clampNumber } from '@/domain/math/numbers';
import { useChartWidth } from './chartGeometry';
import { ChartLabel } from './ChartLabel';

const CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 2;

type AxisTick = { x: number; label: string };

function getHalfWidth({ label }: AxisTick): number {
  return (label.length * CHARACTER_WIDTH) / 2 + LABEL_PADDING;
}

/** Keeps labels inside the chart, and drops each one that would overlap an earlier entry. */
function layOutTicks(ticks: readonly AxisTick[], chartWidth: number): AxisTick[] {
  const visibleTicks: AxisTick[] = [];
  for (const tick of ticks) {
    const halfWidth = getHalfWidth(tick);
    const x = clampNumber(tick.x, halfWidth, chartWidth - halfWidth);
    const hasSpace = visibleTicks.every(
      (other) => Math.abs(other.x - x) >= halfWidth + getHalfWidth(other),
    );
    if (hasSpace) visibleTicks.push({ ...tick, x });
  }
  return visibleTicks;
}

type Props = { ticks: readonly AxisTick[]; plotBottom: number };

export function BottomAxis({ ticks, plotBottom }: Props): ReactElement {
  const chartWidth = useChartWidth();
  return (
    <G>
      {layOutTicks(ticks, chartWidth).map(({ x, label }) => (
        <ChartLabel key={x} x={x} y={plotBottom + 18} textAnchor="middle">
          {label}
        </ChartLabel>
      ))}
    </G>
  );
}
