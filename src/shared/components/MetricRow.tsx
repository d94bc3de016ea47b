import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, spacing } from '@/lib/theme';

const CELL_PADDING = 11;

/** Lays out metrics in columns with dividers, and wraps those that do not fit. */
export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const cells = Children.toArray(children).filter(isValidElement);
  const minWidth = `${80 / cells.length}%` as const;
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {cells.map((cell) => (
          <View key={cell.key} style={[styles.cell, { minWidth }]}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  clip: { overflow: 'hidden' },
  // The negative margin moves the first divider of each line outside the clip.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginLeft: -CELL_PADDING - 1,
    marginRight: -spacing.xs,
  },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingLeft: CELL_PADDING,
    paddingRight: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
