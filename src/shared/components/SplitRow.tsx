import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';

type Props = {
  trailing: ReactNode;
  /** Aligns to the top, and wraps the accessory before the content has to wrap. */
  isHeading?: boolean;
  children: ReactNode;
};

/** Content with an accessory at its trailing edge, which wraps below it when space runs out. */
export function SplitRow({ trailing, isHeading, children }: Props): ReactElement {
  return (
    <View style={[styles.row, isHeading && styles.headingRow]}>
      <View style={[styles.content, isHeading && styles.headingContent]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  headingRow: { alignItems: 'flex-start' },
  headingContent: { flexBasis: 'auto' },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', gap: 1 },
});
