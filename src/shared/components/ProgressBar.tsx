import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '@/lib/theme';

/** A decorative bar filled to `fraction` (0–1). The text beside it states the value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
