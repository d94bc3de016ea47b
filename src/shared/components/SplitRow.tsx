import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';

type Props = { trailing: ReactNode; isTopAligned?: boolean; children: ReactNode };

/** Content with an accessory at its trailing edge, which wraps below it when space runs out. */
export function SplitRow({ trailing, isTopAligned, children }: Props): ReactElement {
  return (
    <View style={[styles.row, isTopAligned && styles.topAligned]}>
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  topAligned: { alignItems: 'flex-start' },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', gap: 1 },
});
