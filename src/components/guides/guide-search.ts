import { foldText } from '@/domain/text';

export type GuideSection = { heading: string; points: readonly string[] };

export type GuideText = {
  title: string;
  summary: string;
  /** Empty for a general guide. */
  steps: readonly string[];
  warnings: readonly string[];
  sections: readonly GuideSection[];
};

/** `excerpt` is the passage with the most search terms, or the summary when the title has all. */
export type GuideMatch<Guide> = { guide: Guide; excerpt: string };

function listPassages({ summary, steps, warnings, sections }: GuideText): string[] {
  const sectionPassages = sections.flatMap(({ heading, points }) => [...points, heading]);
  return [summary, ...steps, ...warnings, ...sectionPassages];
}

function countTerms(text: string, terms: readonly string[]): number {
  const foldedText = foldText(text);
  return terms.filter((term) => foldedText.includes(term)).length;
}

/** Guides that contain every word of `query`, ignoring case and accents. Title matches come first. */
export function searchGuides<Guide extends GuideText>(
  guides: readonly Guide[],
  query: string
): GuideMatch<Guide>[] {
  const terms = foldText(query).trim().split(/\s+/);
  const titleMatches: GuideMatch<Guide>[] = [];
  const textMatches: GuideMatch<Guide>[] = [];
  for (const guide of guides) {
    const passages = listPassages(guide);
    if (countTerms(guide.title, terms) === terms.length) {
      titleMatches.push({ guide, excerpt: guide.summary });
    } else if (countTerms([guide.title, ...passages].join('\n'), terms) === terms.length) {
      const termCounts = passages.map((passage) => countTerms(passage, terms));
      const excerpt = passages[termCounts.indexOf(Math.max(...termCounts))] ?? guide.summary;
      textMatches.push({ guide, excerpt });
    }
  }
  return [...titleMatches, ...textMatches];
}
