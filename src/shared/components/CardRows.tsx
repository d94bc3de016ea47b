import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import { Divider } from './Divider';
import { RowGroup } from './RowGroup';

/** List rows at the bottom of a card, below a divider. */
export function CardRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.rows}>
      <Divider />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginBottom: -spacing.md } });
