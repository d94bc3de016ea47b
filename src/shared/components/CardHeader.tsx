import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** A badge or control at the trailing edge. It wraps below the title when space runs out. */
  trailing?: ReactNode;
  /** Makes the header a button with a chevron. */
  onPress?: () => void;
};

export function CardHeader({ title, trailing, onPress }: Props): ReactElement {
  const content = (
    <View style={styles.content}>
      <AppText variant="cardTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={title} onPress={() => onPress()} style={[styles.row, styles.button]}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { minHeight: MIN_TOUCH_SIZE, marginVertical: -10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
