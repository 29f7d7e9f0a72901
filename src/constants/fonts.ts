import type { Language } from '@/domain/languages';

export type FontWeight = 'regular' | 'semibold';

// Inter covers Latin, Greek and Cyrillic.
const FAMILIES: Partial<Record<Language, string>> = {
  hy: 'NotoSansArmenian',
  ka: 'NotoSansGeorgian',
};

/** The name under which the bundled font is registered on both platforms. */
export function getFontFamily(language: Language, weight: FontWeight): string {
  return `${FAMILIES[language] ?? 'Inter'}-${weight === 'regular' ? 'Regular' : 'SemiBold'}`;
}
