import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useWindowDimensions } from 'react-native';
import type { TimeRange } from '@/domain/time/timeRange';
import { spacing } from '@/lib/theme';

export const AXIS_HEIGHT = 22;
const CARD_BORDER_WIDTH = 1;

export type Scale = ScaleLinear<number, number>;

/** Every chart fills a full-width card, so its width is known before the first layout. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (spacing.gutter + spacing.lg + CARD_BORDER_WIDTH);
}

export function createTimeScale({ startMs, endMs }: TimeRange, left: number, right: number): Scale {
  return scaleLinear([startMs, endMs], [left, right]).clamp(true);
}
