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
      <p class="secondary">${detail}</p>
    </div>
  </div>`;
}

export type RowGroup = { heading: Html | null; rows: readonly Html[] };

/**
 * A section of the groups that have rows. Each heading shares a block with its first row, and
 * `title` with the first of all, because WebKit ignores `break-after: avoid`.
 */
export function renderTitledGroups(title: Html, groups: readonly RowGroup[]): Html {
  const blocks = groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ heading, rows }) => [
      html`<div class="block">${heading}${rows.slice(0, 1)}</div>`,
      ...rows.slice(1),
    ]);
  return html`<section>
    <div class="block">${title}${blocks.slice(0, 1)}</div>
    ${blocks.slice(1)}
  </section>`;
}
