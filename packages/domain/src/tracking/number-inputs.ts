const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
// "1,500" is 1.5 with a decimal comma and 1500 with a grouping comma.
const AMBIGUOUS_DECIMAL_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const INTEGER_PATTERN = /^-?(\d+|[1-9]\d{0,2}([,\s]\d{3})+)$/;

/** Accepts a decimal point or comma. Returns null for empty text and NaN for unreadable text. */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  if (!DECIMAL_PATTERN.test(trimmedText) || AMBIGUOUS_DECIMAL_PATTERN.test(trimmedText)) return NaN;
  return Number(trimmedText.replace(',', '.'));
}

/** Accepts grouping commas or spaces. Returns null for empty text and NaN for unreadable text. */
export function parseIntegerInput(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return INTEGER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(/[,\s]/g, '')) : NaN;
}
