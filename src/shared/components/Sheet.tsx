import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, spacing } from '@/lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 64;

type Props = {
  title: string;
  /** Omits the title row, for content that draws its own heading. */
  isTitleHidden?: boolean;
  /** Called by the close button, the scrim and Android's back button. */
  onClose: () => void;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet that stays above the keyboard. It is open while it is mounted.
 *
 * It is a native modal, which covers toasts, so show errors inside it with `Notice`. iOS presents
 * one modal at a time, so a flow with several steps swaps the children of a single sheet.
 */
export function Sheet({ title, isTitleHidden, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: 180 }));
  }, [offsetY]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          role="button"
          aria-label={`Dismiss ${title}`}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
          <View style={styles.handle} />
          {!isTitleHidden && (
            <View style={styles.header}>
              <AppText role="heading" variant="metric" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
            </View>
          )}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
