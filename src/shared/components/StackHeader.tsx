import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LARGE_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title: string; trailing?: ReactNode };

/** The header of a pushed screen: a back button and a centred title. */
export function StackHeader({ title, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <AppText
        role="heading"
        variant="cardTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
