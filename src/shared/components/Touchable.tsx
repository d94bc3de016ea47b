import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { duration: 160, dampingRatio: 1 };
const DISABLED_OPACITY = 0.45;

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it dims while pressed, and shrinks unless Reduce Motion is on. */
export function Touchable({ style, disabled, ...pressableProps }: Props): ReactElement {
  const scaleReduction = useReducedMotion() ? 0 : 0.025;
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <SpringPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
