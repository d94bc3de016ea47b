import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';
import { AppText } from './AppText';

/** The small uppercase heading above a card. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="small" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginLeft: spacing.xs,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});
