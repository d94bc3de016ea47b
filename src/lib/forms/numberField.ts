import { z } from 'zod';
import type { Limits } from '@/domain/math/numbers';
import { parseDecimal } from '@/domain/validation/decimalParser';
import type { Formatter } from '../format/formatter';

/** Returns the schema of a text field that holds a number, optionally followed by `unit`. */
export function createNumberField(
  { min, max }: Limits,
  unit: string,
  { locale, formatNumber, formatExactNumber }: Formatter,
): z.ZodType<number, string> {
  const message = `Enter a number from ${formatExactNumber(min)} to ${formatNumber(max)}.`;
  const unitSuffix = new RegExp(`${unit}$`, 'i');
  return z
    .string()
    .transform((text) => parseDecimal(text.trim().replace(unitSuffix, ''), locale.decimalSeparator))
    .pipe(z.number(message).min(min, message).max(max, message));
}
