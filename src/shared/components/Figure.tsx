import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fontFamilies, type ColorName } from '@/lib/theme';
import { AppText } from './AppText';

type Props = {
  /** The formatted value; null renders a dash without the unit. */
  value: string | null;
  unit?: string;
  variant?: 'headline' | 'metric';
  color?: ColorName;
};

/** A value followed by its smaller unit. */
export function Figure({ value, unit, variant = 'metric', color }: Props): ReactElement {
  return (
    <AppText variant={variant} color={color} isTabular>
      {value ?? '–'}
      {value !== null && unit !== undefined && (
        <AppText variant={variant} color="textSecondary" style={[styles.unit, styles[variant]]}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { fontFamily: fontFamilies.semiBold, letterSpacing: -0.2 },
  headline: { fontSize: 18 },
  metric: { fontSize: 13 },
});
