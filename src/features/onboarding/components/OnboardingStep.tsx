import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SkyCondition } from '@/domain/weather/skyCondition';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { PanelScene } from '@/shared/components/artwork/PanelScene';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';

const STEP_NUMBERS = [1, 2];
const SHORT_SCREEN_HEIGHT = 720;

type Props = {
  stepNumber: number;
  sky: SkyCondition;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({
  stepNumber,
  sky,
  title,
  message,
  footer,
  children,
}: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const progress = (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      style={styles.progress}
    >
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={styles.segment}>
          <ProgressBar fraction={number <= stepNumber ? 1 : 0} />
        </View>
      ))}
    </View>
  );

  return (
    <Screen header={progress} footer={footer}>
      <View style={styles.artwork}>
        <PanelScene sky={sky} width={height / fontScale < SHORT_SCREEN_HEIGHT ? 150 : 270} />
      </View>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.details}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  segment: { flex: 1 },
  artwork: { flexGrow: 2, alignItems: 'center', justifyContent: 'center' },
  title: { fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  message: { fontSize: 16, lineHeight: 24 },
  details: { flexGrow: 1, gap: spacing.md },
});
