import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { useTheme } from '@/lib/theme';
import type { Scale } from './chartGeometry';
import { ChartLabel } from './ChartLabel';

type Props = {
  xScale: Scale;
  yScale: Scale;
  values: readonly number[];
  formatLeftLabel: (value: number) => string;
  formatRightLabel?: (value: number) => string;
};

/** Horizontal grid lines with their labels. */
export function ValueAxis({
  xScale,
  yScale,
  values,
  formatLeftLabel,
  formatRightLabel,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [left, right] = xScale.range();
  return (
    <G>
      {values.map((value) => (
        <G key={value} transform={`translate(0 ${yScale(value)})`}>
          <Line x1={left} x2={right} stroke={colors.border} />
          <ChartLabel x={left - 6} y={4} textAnchor="end">
            {formatLeftLabel(value)}
          </ChartLabel>
          {formatRightLabel && (
            <ChartLabel x={right + 6} y={4}>
              {formatRightLabel(value)}
            </ChartLabel>
          )}
        </G>
      ))}
    </G>
  );
}
