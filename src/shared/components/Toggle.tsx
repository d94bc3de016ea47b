import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook, MIN_TOUCH_SIZE, radii } from '@/lib/theme';
import { ToggleFeedbackContext } from '@/lib/toggleFeedback';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

type Props = {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const playToggleFeedback = useContext(ToggleFeedbackContext);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));

  function handlePress(): void {
    playToggleFeedback();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.control,
  },
}));
