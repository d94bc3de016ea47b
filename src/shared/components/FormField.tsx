import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';
import { FieldError } from './FieldError';

export type FormFieldProps = { label: string; error?: string; hint?: string };

/** Puts a label above a control, and its error or hint below. */
export function FormField({
  label,
  error,
  hint,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Caption>{label}</Caption>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
