import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';

/** Gives any content the vertical padding of a row in a `ListCard`. */
export function PaddedRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingVertical: spacing.md } });
