import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type ColorName } from '@/lib/theme';
import { Caption } from '../Caption';

type Props = { entries: readonly { label: string; color: ColorName; isHidden?: boolean }[] };

export function ChartLegend({ entries }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {entries
        .filter((entry) => !entry.isHidden)
        .map(({ label, color }) => (
          <View key={label} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors[color], borderColor: colors.controlTrack },
              ]}
            />
            <Caption>{label}</Caption>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
});
