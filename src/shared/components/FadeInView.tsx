import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const STAGGER_MS = 40;
const MAX_DELAY_MS = 240;

type Props = {
  /** The row's index in its list, which delays the fade. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Fades in on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeInView({ index = 0, style, children }: Props): ReactElement {
  const delayMs = Math.min(index * STAGGER_MS, MAX_DELAY_MS);
  return (
    <Animated.View entering={FadeIn.duration(200).delay(delayMs)} style={style}>
      {children}
    </Animated.View>
  );
}
