import { sumBy } from '@/lib/collections';

import type { LabelledRow } from './rows';

// Conservative measures of the summary page in print-styles.ts, in points and characters.
const AVAILABLE_HEIGHT = 440;
const LINE_HEIGHT = 15;
const ROW_PADDING = 8;
const LABEL_LINE_LENGTH = 22;
const VALUE_LINE_LENGTH = 52;
const MAX_DETAIL_LINES = 3;

function estimateLineCount(text: string, lineLength: number): number {
  if (text === '') return 0;
  return sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / lineLength)));
}

function estimateRowHeight({ label, value, detail }: LabelledRow): number {
  const valueLineCount = sumBy([value, detail], (text) =>
    estimateLineCount(text, VALUE_LINE_LENGTH)
  );
  const lineCount = Math.max(estimateLineCount(label, LABEL_LINE_LENGTH), valueLineCount);
  return ROW_PADDING + LINE_HEIGHT * lineCount;
}

// Half an instruction is worse than none, so a long detail is left to the later pages whole.
function omitLongDetail(row: LabelledRow): LabelledRow {
  const isLong = estimateLineCount(row.detail, VALUE_LINE_LENGTH) > MAX_DETAIL_LINES;
  return isLong ? { ...row, detail: '' } : row;
}

/**
 * Returns the leading rows of each section that fit on one page together. Sections take turns, so
 * that a long one cannot displace the others.
 */
export function fitRowsToPage(sections: readonly (readonly LabelledRow[])[]): LabelledRow[][] {
  const fittedSections = sections.map((): LabelledRow[] => []);
  const maxRowCount = Math.max(...sections.map((rows) => rows.length));
  let remainingHeight = AVAILABLE_HEIGHT;
  for (let rowIndex = 0; rowIndex < maxRowCount; rowIndex++) {
    for (const [sectionIndex, fittedRows] of fittedSections.entries()) {
      const candidate = sections[sectionIndex]?.[rowIndex];
      if (!candidate || fittedRows.length < rowIndex) continue;
      const row = omitLongDetail(candidate);
      const height = estimateRowHeight(row);
      if (height > remainingHeight) continue;
      remainingHeight -= height;
      fittedRows.push(row);
    }
  }
  return fittedSections;
}
