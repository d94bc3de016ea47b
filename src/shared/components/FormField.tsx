import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';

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
      {error !== undefined && (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
