import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '@/lib/theme';
import { Card } from './Card';

/** Holds the space of a card whose content is loading. */
export function LoadingCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <View style={[styles.block, styles.title]} />
      <View style={[styles.block, styles.body]} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  title: { width: '45%', height: 22 },
  body: { height: 88 },
}));
