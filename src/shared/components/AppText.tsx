import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '@/lib/theme';

/** Display sizes are already large, so they scale less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.2,
  title: 1.5,
  metric: 1.5,
};

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses fixed-width digits, for a figure that changes while it is read. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
