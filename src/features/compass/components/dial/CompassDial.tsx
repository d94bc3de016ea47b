import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Line } from 'react-native-svg';
import type { SunBand } from '@/domain/aim/aimTarget';
import { clampNumber } from '@/domain/math/numbers';
import { spacing, useTheme } from '@/lib/theme';
import { CenteredCanvas } from '@/shared/components/CenteredCanvas';
import { Icon } from '@/shared/components/Icon';
import type { Heading } from '../../hooks/useHeading';
import { BearingLabels } from './BearingLabels';
import { DialBand } from './DialBand';
import { DialFace } from './DialFace';
import { DialHub } from './DialHub';
import { assignBandRings, BAND_THICKNESS } from './dialLayout';

const MIN_RADIUS = 126;
const LABEL_INSET = 56;
const INNER_RING_LABEL_INSET = 66;

type Props = { heading: Heading; bands: SunBand[]; targetAzimuthDeg: number | undefined };

export function CompassDial({ heading, bands, targetAzimuthDeg }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { dialHeadingDeg } = heading;
  const radius = Math.round(clampNumber(height * 0.186, MIN_RADIUS, width / 2 - spacing.gutter));
  const ringIndexes = assignBandRings(bands);
  const labelInset = ringIndexes.includes(1) ? INNER_RING_LABEL_INSET : LABEL_INSET;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-dialHeadingDeg.get()}deg` }],
  }));

  return (
    <View testID="compass" style={styles.compass}>
      <Icon name="caret-down" size={22} />
      <View style={[styles.centered, styles.dial, { width: 2 * radius, height: 2 * radius }]}>
        <Animated.View
          testID="compass-dial"
          style={[StyleSheet.absoluteFill, styles.centered, rotationStyle]}
        >
          <DialFace radius={radius} targetAzimuthDeg={targetAzimuthDeg} />

          {bands.map((band, index) => (
            <DialBand
              key={band.hoursAhead}
              band={band}
              ringIndex={ringIndexes[index]}
              dialRadius={radius}
              dialHeadingDeg={dialHeadingDeg}
            />
          ))}
          <BearingLabels labelRadius={radius - labelInset} dialHeadingDeg={dialHeadingDeg} />
        </Animated.View>
        {heading.hasCompass && (
          <CenteredCanvas radius={radius}>
            <Line
              y1={BAND_THICKNESS + 3 - radius}
              y2={BAND_THICKNESS + 20 - radius}
              stroke={colors.textPrimary}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </CenteredCanvas>
        )}
        <DialHub heading={heading} size={radius * 0.7} targetAzimuthDeg={targetAzimuthDeg} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { alignItems: 'center', marginTop: -spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  dial: { marginTop: -spacing.xs, overflow: 'hidden' },
});
