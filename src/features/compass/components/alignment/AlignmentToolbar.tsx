import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import { useStackNavigation } from '@/lib/routes';
import { spacing } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import type { AlignmentModeControl } from '../../alignment.types';

const MODE_OPTIONS = [
  { value: 'camera', label: 'Camera' },
  { value: 'panel', label: 'On panel' },
] as const;

export function AlignmentToolbar({ mode, chooseMode }: AlignmentModeControl): ReactElement {
  const navigation = useStackNavigation();
  const isMuted = useSetting('alignmentMuted');
  const saveSettings = useSaveSettings();
  return (
    <View style={styles.toolbar}>
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      <View style={styles.modes}>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={chooseMode}
          isAccented={mode === 'camera'}
        />
      </View>
      <IconButton
        icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={isMuted ? 'Turn sound on' : 'Turn sound off'}
        onPress={() => saveSettings({ alignmentMuted: !isMuted })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  modes: { flex: 1 },
});
