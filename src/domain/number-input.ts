const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const PLAIN_INTEGER_PATTERN = /^\d+$/;
// One separator kind throughout, before groups of exactly three digits, so "1.5" is refused.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;

/** Parses a non-negative decimal with a comma or a point. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Parses a non-negative integer with optional digit grouping. Returns null for any other `text`. */
export function parseInteger(text: string): number | null {
  const trimmedText = text.trim().replace(/\s/g, ' ');
  if (!PLAIN_INTEGER_PATTERN.test(trimmedText) && !GROUPED_INTEGER_PATTERN.test(trimmedText)) {
    return null;
  }
  const value = Number(trimmedText.replace(/\D/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}
