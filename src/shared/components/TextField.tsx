import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, fontFamilies, spacing, useTheme } from '@/lib/theme';
import { Caption } from './Caption';
import { FormField, type FormFieldProps } from './FormField';

type Props = FormFieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & { unit?: string; minHeight?: number };

export function TextField({
  label,
  error,
  hint,
  unit,
  minHeight = 48,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} error={error} hint={hint}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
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
