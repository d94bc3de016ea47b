import type { ReactElement } from 'react';
import { FormField } from './FormField';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A segmented control with its label shown above it. */
export function SegmentedField<Value extends string | number>({
  hint,
  ...controlProps
}: SegmentedControlProps<Value> & { hint?: string }): ReactElement {
  return (
    <FormField label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} />
    </FormField>
  );
}
