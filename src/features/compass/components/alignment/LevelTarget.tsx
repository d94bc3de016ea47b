import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { AlignmentError } from '@/domain/alignment/alignmentError';
import type { ScreenOffset } from '@/domain/alignment/cameraProjection';
import { createStylesHook, radii, spacing, useTheme } from '@/lib/theme';
import { CenteredCanvas } from '@/shared/components/CenteredCanvas';
import { Icon } from '@/shared/components/Icon';
import type { Alignment } from '../../alignment.types';

/** The error at which the bubble is halfway to the rim. */
const HALF_TRAVEL_ERROR_DEG = 12;
/** The height that the toolbar, the instruction and the buttons need. */
const RESERVED_HEIGHT = 360;

/** Returns the bubble's offset as a fraction of its travel. It is most sensitive near the centre. */
function getBubbleOffset({ turnDeg, tiltDeg }: AlignmentError): ScreenOffset {
  const scale = 1 / (Math.hypot(turnDeg, tiltDeg) + HALF_TRAVEL_ERROR_DEG);
  return { x: -turnDeg * scale, y: tiltDeg * scale };
}

type Props = Alignment & { isCompact: boolean };

/** A spirit level whose bubble reaches the centre when the panel is on target. */
export function LevelTarget({ frames, readout, isCompact }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLocked = useStore(readout, (state) => state.isLocked);
  const hasReading = useStore(readout, (state) => state.aim !== null);
  const offset = useSharedValue<ScreenOffset>({ x: 0, y: 0 });

  const radius = Math.round(
    Math.min(width * 0.42, (height - RESERVED_HEIGHT) / (isCompact ? 4 : 3)),
  );
  const bubbleSize = radius * 0.5;
  const travel = isLocked ? 0 : radius - bubbleSize / 2;
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x * travel }, { translateY: offset.get().y * travel }],
  }));
  useEffect(
    () => frames.addListener(({ error }) => offset.set(getBubbleOffset(error))),
    [frames, offset],
  );

  return (
    <View aria-hidden style={[styles.centered, styles.container]}>
      <View style={[styles.centered, { width: 2 * radius, height: 2 * radius }]}>
        <CenteredCanvas radius={radius}>
          <G stroke={isLocked ? colors.success : colors.controlTrack} fill="none">
            <Circle
              r={radius - 3}
              strokeWidth={6}
              fill={isLocked ? colors.successTint : colors.surface}
            />
            <G strokeWidth={1.5} opacity={isLocked ? 0.3 : 1}>
              <Path d={`M${6 - radius} 0H${radius - 6}M0 ${6 - radius}V${radius - 6}`} />
              <Circle r={radius * 0.74} />
              <Circle r={radius * 0.52} />
            </G>
            {!isLocked && <Circle r={radius * 0.3} stroke={colors.textPrimary} strokeWidth={2.5} />}
          </G>
        </CenteredCanvas>
        {hasReading && (
          <Animated.View
            style={[
              styles.centered,
              styles.bubble,
              isLocked && styles.lockedBubble,
              { width: bubbleSize, height: bubbleSize },
              bubbleStyle,
            ]}
          >
            {isLocked && <Icon name="checkmark-sharp" size={bubbleSize * 0.66} color="surface" />}
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  bubble: { borderRadius: radii.pill, backgroundColor: colors.accent, boxShadow: shadows.control },
  lockedBubble: { backgroundColor: colors.success },
}));
