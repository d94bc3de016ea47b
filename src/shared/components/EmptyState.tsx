import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import { AppText } from './AppText';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
};

/** Fills a screen that has no content or has failed, and says what to do next. */
export function EmptyState({ illustration, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        {illustration}
        <AppText role="heading" variant="metric" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
