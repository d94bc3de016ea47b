import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { darkTheme, spacing, ThemeContext } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { useServices } from '@/stores/context';
import type { ModeViewProps } from '../../alignment.types';
import { AlignmentInstruction } from './AlignmentInstruction';
import { AlignmentMetrics } from './AlignmentMetrics';
import { AlignmentToolbar } from './AlignmentToolbar';
import { LockActions } from './LockActions';
import { Reticle } from './Reticle';
import { SkyOverlay } from './SkyOverlay';

export function CameraModeView({
  alignment,
  modeControl,
  description,
}: ModeViewProps): ReactElement {
  const { CameraPreview } = useServices();
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const hasLocked = useStore(alignment.readout, (readout) => readout.lockedAim !== null);

  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        {isVisible && <CameraPreview onUnavailable={modeControl.reportCameraUnavailable} />}
        <SkyOverlay {...alignment} />
        <Reticle {...alignment} />
        <AlignmentToolbar {...modeControl} />
        <View style={styles.notes}>
          <Badge icon="eye-off" tone="warning" label="Watch the screen. Never look at the sun." />
          <Badge label={description} />
        </View>
        <View style={styles.readouts}>
          <Card>
            <AlignmentInstruction {...alignment} />
            {!hasLocked && <AlignmentMetrics {...alignment} />}
          </Card>
          <LockActions {...alignment} />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
  notes: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.gutter },
  readouts: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
