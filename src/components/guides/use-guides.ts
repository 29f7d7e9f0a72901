import { router } from 'expo-router';

import { GENERAL_GUIDES, HAZARD_GUIDES, type GuideIndexEntry } from '@/constants/guides';
import { useLocalizer } from '@/hooks/use-localizer';
import { loadGuides } from '@/i18n/locale-loaders';

import type { GuideText } from './guide-search';

export type Guide = GuideIndexEntry & GuideText & { tone: 'warning' | 'primary' };

/** The guides in the app's language, in display order. */
export function useGuides(): { hazardGuides: Guide[]; generalGuides: Guide[] } {
  const { t, language } = useLocalizer();
  const { hazards, general } = loadGuides(language);
  return {
    hazardGuides: HAZARD_GUIDES.map((indexEntry) => {
      const { prepare, afterwards, ...text } = hazards[indexEntry.id];
      const sections = [
        { heading: t('guides.prepare'), points: prepare },
        { heading: t('guides.afterwards'), points: afterwards },
      ];
      return { ...indexEntry, ...text, sections, tone: 'warning' };
    }),
    generalGuides: GENERAL_GUIDES.map((indexEntry) => ({
      ...indexEntry,
      ...general[indexEntry.id],
      steps: [],
      tone: 'primary',
    })),
  };
}

export function openGuide({ id }: Guide): void {
  router.navigate(`/guide/${id}`);
}
