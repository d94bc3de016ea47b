import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { clampNumber } from '@/domain/math/numbers';
import { createStylesHook, radii, spacing } from '@/lib/theme';
import { AppText } from '../AppText';
import { AXIS_HEIGHT, useChartWidth, type Scale } from './chartGeometry';

type Props = {
  height: number;
  /** The spoken description of the chart. */
  summary: string;
  xScale: Scale;
  /** Returns the tooltip for the x value under the finger. */
  getReadout?: (xValue: number) => string;
  /** Reports the x value under the finger, and null when it lifts. */
  onScrub?: (xValue: number | null) => void;
  children: ReactNode;
};

/** An SVG canvas that can be read by dragging sideways. A vertical drag scrolls the screen. */
export function ChartFrame({
  height,
  summary,
  xScale,
  getReadout,
  onScrub,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const width = useChartWidth();
  const [scrubValue, setScrubValue] = useState<number | null>(null);

  function moveCursor(x: number | null): void {
    const [left, right] = xScale.range();
    const xValue = x === null ? null : xScale.invert(clampNumber(x, left, right));
    setScrubValue(xValue);
    onScrub?.(xValue);
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onBegin(({ x }) => moveCursor(x))
    .onUpdate(({ x }) => moveCursor(x))
    .onFinalize(() => moveCursor(null));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
        {scrubValue !== null && getReadout && (
          <>
            <View style={[styles.cursor, { left: xScale(scrubValue) }]} />
            <View style={styles.tooltip}>
              <AppText variant="captionStrong" color="background" isTabular>
                {getReadout(scrubValue)}
              </AppText>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: AXIS_HEIGHT,
    width: 1,
    backgroundColor: colors.textPrimary,
  },
  tooltip: {
    position: 'absolute',
    top: -spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.textPrimary,
  },
}));
