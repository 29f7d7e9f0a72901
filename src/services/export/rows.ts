import type { PlanEntry } from '@/domain/schema';
import type { Localizer } from '@/i18n/localizer';
import { getPlanEntryLabel } from '@/i18n/plan-labels';

import { html, type Html } from './html';

/** A row of two columns: `label`, and `value` above `detail`. */
export type LabelledRow = { label: string; value: string; detail: string };

export function createPlanRow(entry: PlanEntry, localizer: Localizer): LabelledRow {
  return { label: getPlanEntryLabel(entry, localizer), value: entry.value, detail: entry.detail };
}

export function renderLabelledRow({ label, value, detail }: LabelledRow): Html {
  return html`<div class="row cells">
    <strong>${label}</strong>
    <div class="wide">
      <p>${value}</p>
      <p class="detail">${detail}</p>
    </div>
  </div>`;
}

export type RowGroup = { heading: Html | null; rows: readonly Html[] };

/** Puts `heading` in one block with the first row, because WebKit ignores `break-after: avoid`. */
export function keepWithFirstRow(heading: Html | null, rows: readonly Html[]): Html[] {
  return [html`<div class="block">${heading}${rows.slice(0, 1)}</div>`, ...rows.slice(1)];
}

/** A section of the groups that have rows. */
export function renderTitledGroups(title: Html, groups: readonly RowGroup[]): Html {
  const blocks = groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ heading, rows }) => keepWithFirstRow(heading, rows));
  return html`<section>${keepWithFirstRow(title, blocks)}</section>`;
}
