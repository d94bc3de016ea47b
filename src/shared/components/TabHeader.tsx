import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Caption } from './Caption';

type Props = { title: string; subtitle: string; tag?: string; trailing?: ReactNode };

/** The large, left-aligned header of a tab's screen. */
export function TabHeader({ title, subtitle, tag, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {tag !== undefined && <Badge label={tag} />}
        <View style={styles.trailing}>{trailing}</View>
      </View>
      <Caption maxFontSizeMultiplier={1.5}>{subtitle}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titleRow: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  trailing: { marginLeft: 'auto', marginBottom: spacing.xs },
});
