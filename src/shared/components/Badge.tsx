import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES, useTheme, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

/** A status pill. Put it in a row, or it stretches to the width of its column. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="small" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
