import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Metric } from './Metric';

type Props = {
  label: string;
  value: string;
  unit?: string;
  onStep: (direction: -1 | 1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** Makes the value a button, such as one that opens a picker. */
  onPress?: () => void;
  icon?: IconName;
};

/** A value with two buttons, named `Decrease <label>` and `Increase <label>`. */
export function Stepper({
  onStep,
  canDecrease = true,
  canIncrease = true,
  ...metricProps
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.value}>
        <Metric {...metricProps} />
      </View>
      <IconButton
        icon="remove"
        variant="muted"
        label={`Decrease ${metricProps.label}`}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="add"
        variant="muted"
        label={`Increase ${metricProps.label}`}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1 },
});
