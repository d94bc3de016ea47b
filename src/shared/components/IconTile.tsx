import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TONES, useTheme, type Tone } from '@/lib/theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'accent' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
