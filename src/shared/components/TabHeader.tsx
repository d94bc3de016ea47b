import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

/** The large, left-aligned header of a tab's screen. */
export function TabHeader({ title, subtitle, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, minWidth: '45%' },
});
