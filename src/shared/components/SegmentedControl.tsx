import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme';
import { ToggleFeedbackContext } from '@/lib/toggleFeedback';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Fills the selected segment with the accent colour. */
  isAccented?: boolean;
  /** Sizes the control to its labels, for use beside other content in a row. */
  isCompact?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isAccented,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const playToggleFeedback = useContext(ToggleFeedbackContext);
  const selectedStyle = isAccented ? styles.accented : styles.selected;
  const selectedColor = isAccented ? 'onAccent' : 'textPrimary';

  function selectValue(nextValue: Value): void {
    playToggleFeedback();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.touchTarget, !isCompact && styles.stretched]}
          >
            {/* Android loses the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && selectedStyle]}>
              {option.icon && <Icon name={option.icon} size={13} color={color} />}
              <AppText variant="captionStrong" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control - 1,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: 58, padding: 3 },
  stretched: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
  accented: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
}));
