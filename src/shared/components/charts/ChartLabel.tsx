import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { fontFamilies, useTheme } from '@/lib/theme';

export function ChartLabel(textProps: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      fontFamily={fontFamilies.medium}
      fontSize={12}
      fill={colors.textSecondary}
      {...textProps}
    />
  );
}
