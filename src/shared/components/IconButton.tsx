import type { ReactElement } from 'react';
import { createStylesHook, MIN_TOUCH_SIZE, radii } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'muted' | 'accent';
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={variant === 'accent' ? 'onAccent' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accent, boxShadow: shadows.accent },
}));
