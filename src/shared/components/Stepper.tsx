import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber, type Limits } from '@/domain/math/numbers';
import { spacing } from '@/lib/theme';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Metric } from './Metric';

const NO_LIMITS = { min: -Infinity, max: Infinity };

type Props = {
  label: string;
  /** `value`, formatted. */
  text: string;
  unit?: string;
  value: number;
  step?: number;
  limits?: Limits;
  error?: string;
  onChange: (value: number) => void;
  /** Makes the figure a button, such as one that opens a picker. */
  onPress?: () => void;
  icon?: IconName;
};

/** A figure with two buttons, named `Decrease <label>` and `Increase <label>`. */
export function Stepper({
  text,
  value,
  step = 1,
  limits = NO_LIMITS,
  error,
  onChange,
  ...metricProps
}: Props): ReactElement {
  const { min, max } = limits;
  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <View style={styles.figure}>
          <Metric value={text} {...metricProps} />
        </View>
        <IconButton
          icon="remove"
          variant="muted"
          label={`Decrease ${metricProps.label}`}
          isDisabled={value <= min}
          onPress={() => onChange(clampNumber(value - step, min, max))}
        />
        <IconButton
          icon="add"
          variant="muted"
          label={`Increase ${metricProps.label}`}
          isDisabled={value >= max}
          onPress={() => onChange(clampNumber(value + step, min, max))}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figure: { flex: 1 },
});
