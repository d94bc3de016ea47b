import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import type { TimeRange } from '@/domain/time/timeRange';
import { useTheme, type ColorName } from '@/lib/theme';
import type { Scale } from './chartGeometry';

type Props = { ranges: readonly TimeRange[]; xScale: Scale; plotBottom: number; color: ColorName };

/** Shades time ranges behind a chart's curves. */
export function RangeBands({ ranges, xScale, plotBottom, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill={colors[color]}>
      {ranges.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={xScale(startMs)}
          width={xScale(endMs) - xScale(startMs)}
          height={plotBottom}
          rx={6}
        />
      ))}
    </G>
  );
}
