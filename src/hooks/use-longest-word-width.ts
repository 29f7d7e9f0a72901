import { getRelativeLetterWidth } from '@/constants/fonts';

import { useLocalizer } from './use-localizer';
import { useTextScale } from './use-text-scale';

// Generous average letter widths of Inter, in points.
const LETTER_WIDTHS = { secondary: 8.4, body: 10.5 } as const;

/**
 * Estimates the width of the longest word in `texts` at the system text size, so that a layout can
 * make room before a word breaks across lines.
 */
export function useLongestWordWidth(
  texts: readonly string[],
  variant: keyof typeof LETTER_WIDTHS
): number {
  const { language } = useLocalizer();
  const letterWidth = LETTER_WIDTHS[variant] * getRelativeLetterWidth(language) * useTextScale();
  const wordLengths = texts.flatMap((text) => text.split(/[ -]/)).map((word) => word.length);
  return Math.max(...wordLengths) * letterWidth;
}
