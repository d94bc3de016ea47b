import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { toPanelNormal } from '@/domain/aim/panelAim';
import { isWithinTolerance } from '@/domain/alignment/alignmentError';
import { getArrowAngleDeg } from '@/domain/alignment/cameraProjection';
import { toWorldVector } from '@/domain/math/vector';
import { useTheme } from '@/lib/theme';
import { CenteredCanvas } from '@/shared/components/CenteredCanvas';
import type { Alignment } from '../../alignment.types';

const RADIUS = 76;

/** The ring at the centre of the picture, with an arrow toward the target. */
export function Reticle({ frames, readout, target }: Alignment): ReactElement {
  const { colors } = useTheme();
  const isLocked = useStore(readout, (state) => state.isLocked);
  const arrowAngleDeg = useSharedValue<number | null>(null);

  useEffect(() => {
    const targetDirection = toWorldVector(toPanelNormal(target));
    return frames.addListener(({ attitude, error }) => {
      arrowAngleDeg.set(
        isWithinTolerance(error) ? null : getArrowAngleDeg(targetDirection, attitude),
      );
    });
  }, [arrowAngleDeg, frames, target]);

  const arrowStyle = useAnimatedStyle(() => {
    const angleDeg = arrowAngleDeg.get();
    return { opacity: angleDeg === null ? 0 : 1, transform: [{ rotate: `${angleDeg ?? 0}deg` }] };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.layer}>
        <CenteredCanvas radius={RADIUS}>
          <Circle r={34} fill="none" stroke={colors.scrim} strokeOpacity={0.4} strokeWidth={5} />
          <Circle
            r={34}
            fill="none"
            stroke={isLocked ? colors.success : colors.overlayLine}
            strokeWidth={isLocked ? 7 : 3}
          />
          <Circle r={3} fill={colors.overlayLine} />
        </CenteredCanvas>
      </View>
      <Animated.View style={[styles.layer, arrowStyle]}>
        <CenteredCanvas radius={RADIUS}>
          <Path
            d="M0 -73L15 -47L0 -53L-15 -47Z"
            fill={colors.overlayLine}
            stroke={colors.scrim}
            strokeOpacity={0.4}
            strokeLinejoin="round"
          />
        </CenteredCanvas>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
