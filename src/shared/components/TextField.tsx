import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, fontFamilies, spacing, useTheme } from '@/lib/theme';
import { Caption } from './Caption';
import { FormField, type FormFieldProps } from './FormField';

/** Android opens no keyboard for a field that is focused before its modal's window is shown. */
const AUTO_FOCUS_DELAY_MS = 100;

type Props = FormFieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & { unit?: string; minHeight?: number };

export function TextField({
  label,
  error,
  hint,
  unit,
  minHeight = 48,
  autoFocus,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!autoFocus) return;
    const timeoutId = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [autoFocus]);
  return (
    <FormField label={label} error={error} hint={hint}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textPrimary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { minHeight }]}
          {...inputProps}
        />
        {unit !== undefined && <Caption style={styles.unit}>{unit}</Caption>}
      </View>
    </FormField>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.chartStroke },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.textPrimary,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top', fontFamily: fontFamilies.regular },
  unit: { paddingRight: 14 },
}));
