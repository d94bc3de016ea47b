import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, spacing, type ColorName } from '@/lib/theme';
import { AppText } from './AppText';

const UNIT_VARIANTS = { headline: 'cardTitle', metric: 'caption' } as const;

type Props = {
  /** The formatted value; null renders a dash without the unit. */
  value: string | null;
  unit?: string;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: ColorName;
};

/** A value followed by its smaller unit. */
export function Figure({ value, unit, variant = 'metric', color }: Props): ReactElement {
  return (
    <View style={styles.figure}>
      <AppText variant={variant} color={color} isTabular style={styles.value}>
        {value ?? '–'}
      </AppText>
      {value !== null && unit !== undefined && (
        <AppText variant={UNIT_VARIANTS[variant]} color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  value: { flexShrink: 1 },
  unit: { flexShrink: 1, fontFamily: fontFamilies.semiBold },
});
