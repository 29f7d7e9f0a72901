import { EMERGENCY_NUMBER } from '@/constants/emergency';
import { groupStockByLocation } from '@/domain/locations';
import type { Overview } from '@/domain/overview';
import { listStockNames } from '@/i18n/item-labels';
import type { Localizer } from '@/i18n/localizer';

import { html, type Html } from './html';
import { createPlanRow, renderLabelledRow, type LabelledRow } from './rows';
import { fitRowsToPage } from './summary-layout';

const SUMMARY_KINDS = ['meeting', 'contact', 'utility'] as const;
const MAX_NAMES_PER_LOCATION = 5;

/** Ruled space in an empty section, for filling in by hand. */
const BLANK_ROW: LabelledRow = { label: '', value: '\n', detail: '' };

function createLocationRow(location: string, names: readonly string[]): LabelledRow {
  const listedNames = names.slice(0, MAX_NAMES_PER_LOCATION).join(', ');
  const value = names.length > MAX_NAMES_PER_LOCATION ? `${listedNames}, …` : listedNames;
  return { label: location, value, detail: '' };
}

/** Page one, for the fridge door. It never runs onto a second page. */
export function renderSummaryPage({ data, kits, today }: Overview, localizer: Localizer): Html {
  const { t, format } = localizer;
  const sections = [
    ...SUMMARY_KINDS.map((kind) => ({
      title: t(`plan.sections.${kind}`),
      rows: data.planEntries
        .filter((entry) => entry.kind === kind)
        .map((entry) => createPlanRow(entry, localizer)),
    })),
    {
      title: t('emergency.locations'),
      rows: groupStockByLocation(kits).map(({ location, stock }) =>
        createLocationRow(location, listStockNames(stock, today, localizer))
      ),
    },
  ];
  const fittedSections = fitRowsToPage(
    sections.map(({ rows }) => (rows.length > 0 ? rows : [BLANK_ROW, BLANK_ROW]))
  );

  return html`<section class="summary">
    <header class="masthead">
      <div>
        <h1>${t('pdf.title')}</h1>
        <p class="secondary">${t('pdf.madeOn', { date: format.date(today) })}</p>
      </div>
      <div class="emergency">
        <strong>${t('pdf.danger')}</strong>
        <p class="emergency-number">${EMERGENCY_NUMBER}</p>
      </div>
    </header>
    ${sections.map(
      ({ title }, index) =>
        html`<h3>${title}</h3>
          ${(fittedSections[index] ?? []).map(renderLabelledRow)}`
    )}
    <p class="secondary footnote">${t('pdf.continued')}</p>
  </section>`;
}
