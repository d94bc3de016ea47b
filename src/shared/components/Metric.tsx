import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { Caption } from './Caption';
import { Figure } from './Figure';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** The formatted value; null means unknown. */
  value: string | null;
  unit?: string;
  color?: ColorName;
  onPress?: () => void;
  /** A glyph beside the label that shows what `onPress` does. */
  icon?: IconName;
};

/** A labelled figure. Its accessible name is `label: value unit`, such as "Output now: 136 W". */
export function Metric({ label, value, unit, color, onPress, icon }: Props): ReactElement {
  const spokenValue = value === null ? 'unknown' : `${value} ${unit ?? ''}`.trim();
  const accessibleName = `${label}: ${spokenValue}`;
  const content = (
    <>
      <View style={styles.labelRow}>
        <Caption style={styles.label}>{label}</Caption>
        {icon && <Icon name={icon} size={13} color="textSecondary" />}
      </View>
      <Figure value={value} unit={unit} color={color} />
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibleName}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { flexShrink: 1 },
});
