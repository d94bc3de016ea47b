import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, TONES, useTheme, type Tone } from '@/lib/theme';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline banner for a warning, an error or a confirmation. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText role="alert" variant="captionStrong" color={foreground} style={styles.text}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="captionStrong" color={foreground} style={[styles.text, styles.link]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  text: { fontSize: 14, lineHeight: 20 },
  action: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.md, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
