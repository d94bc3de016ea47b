const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)([.,])\d*)?$/;

/**
 * Parses a typed number; null when `text` is not one. Both `.` and `,` can be the decimal mark.
 * `decimalSeparator` decides only the ambiguous form: `1,200` is 1200 with `.` and 1.2 with `,`.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const normalizedText = text.normalize('NFKC').replace('−', '-').trim();
  const [, groupMark, decimalMark] = GROUPED_PATTERN.exec(normalizedText) ?? [];
  const isGrouped =
    groupMark !== undefined && (groupMark !== decimalSeparator || decimalMark !== undefined);
  const ungroupedText = isGrouped ? normalizedText.replaceAll(groupMark, '') : normalizedText;
  return DECIMAL_PATTERN.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : null;
}
