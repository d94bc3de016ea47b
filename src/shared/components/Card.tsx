import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook, radii, spacing, useTheme } from '@/lib/theme';

type Props = ViewProps & {
  /** Draws the yellow gradient. At most one card per screen sets it. */
  isHighlighted?: boolean;
};

export function Card({ isHighlighted, style, children, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {isHighlighted && (
        <LinearGradient
          colors={[colors.highlight, colors.surface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.9, y: 0.9 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  gradient: { borderRadius: radii.card - 1 },
}));
