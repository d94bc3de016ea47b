import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { SunBand } from '@/domain/aim/aimTarget';
import { formatCompassBearing } from '@/lib/format/directionText';
import { useTheme } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CenteredCanvas } from '@/shared/components/CenteredCanvas';
import { FadeInView } from '@/shared/components/FadeInView';
import { BAND_HALF_WIDTH_DEG, BAND_STYLES, BAND_THICKNESS, getDialPoint } from './dialLayout';

type Props = {
  band: SunBand;
  ringIndex: number;
  dialRadius: number;
  dialHeadingDeg: SharedValue<number>;
};

/** The sun's azimuth ±10° at one time. It is dimmed when the sun is below the horizon. */
export function DialBand({ band, ringIndex, dialRadius, dialHeadingDeg }: Props): ReactElement {
  const { colors } = useTheme();
  const { azimuthDeg, altitudeDeg } = band.sun;
  const { label, color } = BAND_STYLES[band.hoursAhead];
  const isSunUp = altitudeDeg > 0;
  const radius = dialRadius - (ringIndex + 0.5) * (BAND_THICKNESS + 1);
  const from = getDialPoint(azimuthDeg - BAND_HALF_WIDTH_DEG, radius);
  const to = getDialPoint(azimuthDeg + BAND_HALF_WIDTH_DEG, radius);

  const labelStyle = useAnimatedStyle(() => {
    const isInLowerHalf = Math.cos(((azimuthDeg - dialHeadingDeg.get()) * Math.PI) / 180) < 0;
    return {
      transform: [
        { rotate: `${azimuthDeg}deg` },
        { translateY: -radius },
        { scale: isInLowerHalf ? -1 : 1 },
      ],
    };
  });

  return (
    <FadeInView index={band.hoursAhead} style={[StyleSheet.absoluteFill, styles.layer]}>
      <CenteredCanvas radius={dialRadius}>
        <Path
          d={`M${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`}
          fill="none"
          stroke={isSunUp ? colors[color] : colors.controlTrack}
          strokeWidth={BAND_THICKNESS}
          strokeLinecap="round"
        />
      </CenteredCanvas>
      <Animated.View style={labelStyle}>
        <AppText
          aria-label={`${label} band: ${isSunUp ? formatCompassBearing(azimuthDeg) : 'sun is down'}`}
          allowFontScaling={false}
          variant="small"
          color={isSunUp ? 'onAccent' : 'textPrimary'}
        >
          {label}
        </AppText>
      </Animated.View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ layer: { alignItems: 'center', justifyContent: 'center' } });
