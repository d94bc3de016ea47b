import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/lib/theme';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; text: string; color?: ColorName; isCentered?: boolean };

/** A caption with a leading glyph. */
export function Hint({ icon, text, color = 'textSecondary', isCentered }: Props): ReactElement {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <Icon name={icon} size={17} color={color} />
      <Caption color={color} style={styles.text}>
        {text}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
