import type { Language } from '@/domain/languages';

export type FontWeight = 'regular' | 'semibold';

export const MAX_FONT_SCALE = 2;
// A title is already large: at this scale it is still larger than body text at 200%.
export const MAX_TITLE_FONT_SCALE = 1.3;

// Inter covers Latin, Greek and Cyrillic.
const FAMILIES: Partial<Record<Language, string>> = {
  hy: 'NotoSansArmenian',
  ka: 'NotoSansGeorgian',
};

/** The name under which the bundled font is registered on both platforms. */
export function getFontFamily(language: Language, weight: FontWeight): string {
  return `${FAMILIES[language] ?? 'Inter'}-${weight === 'regular' ? 'Regular' : 'SemiBold'}`;
}

/** The average letter width of the language's font, relative to Inter's. */
export function getRelativeLetterWidth(language: Language): number {
  return language in FAMILIES ? 1.12 : 1;
}
