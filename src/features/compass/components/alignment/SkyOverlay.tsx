import { line } from 'd3-shape';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { toPanelNormal } from '@/domain/aim/panelAim';
import { projectToScreen, type ScreenOffset } from '@/domain/alignment/cameraProjection';
import { toWorldVector } from '@/domain/math/vector';
import { useSunPhase } from '@/hooks/useSunPhase';
import { createStylesHook, radii, useTheme } from '@/lib/theme';
import type { Alignment } from '../../alignment.types';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

/** Draws through the offsets, with a gap wherever one is behind the camera. */
const createOffsetPath = line<ScreenOffset | null>()
  .defined((offset) => offset !== null)
  .x((offset) => offset?.x ?? 0)
  .y((offset) => offset?.y ?? 0);

/** The target and the day's sun path, projected onto the camera picture. */
export function SkyOverlay({ frames, target }: Alignment): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { slices } = useSunPhase().day;
  const sunPath = useSharedValue(EMPTY_PATH);
  const targetOffset = useSharedValue<ScreenOffset | null>(null);

  useEffect(() => {
    const targetDirection = toWorldVector(toPanelNormal(target));
    const sunDirections = slices
      .filter(({ sun }) => sun.altitudeDeg > 0)
      .map(({ sun }) => toWorldVector(sun));
    return frames.addListener(({ attitude }) => {
      const offsets = sunDirections.map((direction) =>
        projectToScreen(direction, attitude, height),
      );
      sunPath.set(createOffsetPath(offsets) ?? EMPTY_PATH);
      targetOffset.set(projectToScreen(targetDirection, attitude, height));
    });
  }, [frames, height, slices, sunPath, target, targetOffset]);

  const pathProps = useAnimatedProps(() => ({ d: sunPath.get() }));
  const targetStyle = useAnimatedStyle(() => {
    const offset = targetOffset.get();
    return {
      opacity: offset ? 1 : 0,
      transform: [{ translateX: offset?.x ?? 0 }, { translateY: offset?.y ?? 0 }],
    };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <AnimatedPath
          animatedProps={pathProps}
          fill="none"
          stroke={colors.overlayLine}
          strokeWidth={2}
          strokeDasharray="2 8"
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View style={[styles.halo, targetStyle]}>
        <View style={styles.target} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    padding: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayHalo,
  },
  target: { width: 52, height: 52, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
