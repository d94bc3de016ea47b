import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

type Props = { children: ReactNode; isHighlighted?: boolean };

/** A card of `ListRow` or `SwitchRow` children. */
export function ListCard({ children, isHighlighted }: Props): ReactElement {
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
