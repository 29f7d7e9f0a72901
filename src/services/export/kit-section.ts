import type { CalendarDate } from '@/domain/calendar-date';
import { getCarryFirstAdvice } from '@/domain/carry-first';
import type { KitSummary } from '@/domain/kit-summary';
import { describeCoverage } from '@/i18n/household-labels';
import { joinLabels } from '@/i18n/join-labels';
import { describeReadyCount } from '@/i18n/kit-labels';
import type { Localizer } from '@/i18n/localizer';
import { describeCarryFirst } from '@/i18n/target-labels';
import { groupBy } from '@/lib/collections';

import { html, type Html } from './html';
import { renderEntryRows, renderItemCells } from './item-rows';
import { renderTitledGroups, type RowGroup } from './rows';

function renderCarryFirst(summary: KitSummary, localizer: Localizer): Html | null {
  const advice = getCarryFirstAdvice(summary);
  if (advice === null) return null;
  const { t, format } = localizer;
  const weight = format.kilograms(advice.targetWaterGrams);
  return html`<div class="callout cells">
    <div>
      <strong>${t('carryFirst.weight', { weight })}</strong>
      <p>${t('carryFirst.neverDelay')}</p>
    </div>
    <div class="wide">
      <strong>${t('carryFirst.title')}</strong>
      <p>${describeCarryFirst(advice, localizer).join('\n')}</p>
    </div>
  </div>`;
}

function renderKitTitle(summary: KitSummary, localizer: Localizer): Html {
  const { t, format } = localizer;
  const status = joinLabels([
    describeCoverage(summary.coverage, localizer),
    describeReadyCount(summary, localizer),
    format.percent(summary.percent),
  ]);
  return html`<h2>${t(`kits.names.${summary.kit.type}`)}</h2>
    <p>${status}</p>
    ${renderCarryFirst(summary, localizer)}`;
}

/** Repeats `kitName`, so that a loose page still says which kit it lists. */
function renderColumnTitles(title: string, kitName: string, { t }: Localizer): Html {
  const cells = {
    name: html`<h3>${title} <span class="kit-name">· ${kitName}</span></h3>`,
    target: t('target.target'),
    held: t('pdf.held'),
    location: t('item.location'),
    expiry: t('expiry.date'),
  };
  return html`<div class="column-titles">${renderItemCells(cells)}</div>`;
}

export function renderKitSection(
  summary: KitSummary,
  today: CalendarDate,
  localizer: Localizer
): Html {
  const { t } = localizer;
  const { coverage, entries, hiddenEntries } = summary;
  const entryGroups = [
    ...[...groupBy(entries, ({ item }) => item.category)].map(([category, categoryEntries]) => ({
      title: t(`categories.${category}`),
      entries: categoryEntries,
    })),
    { title: t('kits.hiddenItems', { number: hiddenEntries.length }), entries: hiddenEntries },
  ];
  const rowGroups = entryGroups.map((group): RowGroup => ({
    heading: renderColumnTitles(group.title, t(`kits.names.${summary.kit.type}`), localizer),
    rows: group.entries.flatMap((entry) => renderEntryRows(entry, { coverage, today, localizer })),
  }));
  return renderTitledGroups(renderKitTitle(summary, localizer), rowGroups);
}
