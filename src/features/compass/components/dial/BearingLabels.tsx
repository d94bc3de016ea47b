import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createSequence } from '@/domain/math/numbers';
import { AppText } from '@/shared/components/AppText';
import { getDialPoint } from './dialLayout';

const CARDINAL_LETTERS: Record<number, string | undefined> = {
  0: 'N',
  90: 'E',
  180: 'S',
  270: 'W',
};

type Props = { labelRadius: number; dialHeadingDeg: SharedValue<number> };

/** The labels around the dial. They turn against it, so they stay upright. */
export function BearingLabels({ labelRadius, dialHeadingDeg }: Props): ReactElement {
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${dialHeadingDeg.get()}deg` }],
  }));
  return (
    <>
      {createSequence(0, 330, 30).map((bearingDeg) => {
        const { x, y } = getDialPoint(bearingDeg, labelRadius);
        const letter = CARDINAL_LETTERS[bearingDeg];
        const letterColor = bearingDeg === 0 ? 'danger' : 'textPrimary';
        return (
          <View
            key={bearingDeg}
            aria-hidden
            style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            <Animated.View style={uprightStyle}>
              <AppText
                allowFontScaling={false}
                variant={letter ? 'cardTitle' : 'small'}
                color={letter ? letterColor : 'textSecondary'}
              >
                {letter ?? bearingDeg}
              </AppText>
            </Animated.View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ anchor: { position: 'absolute' } });
