import type { CalendarDate } from '@/domain/calendar-date';
import type { Coverage } from '@/domain/coverage';
import type { KitEntry } from '@/domain/kit-summary';
import type { Item } from '@/domain/schema';
import { isExpired } from '@/domain/stock';
import type { Target } from '@/domain/targets';
import { describePacks, getEntryName, getStockName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';
import type { Localizer } from '@/i18n/localizer';
import { describeTarget, getTargetNote } from '@/i18n/target-labels';

import { html, type Html } from './html';
import { keepWithFirstRow } from './rows';

export type RowContext = { coverage: Coverage; today: CalendarDate; localizer: Localizer };

type Cell = string | Html | null;

type ItemCells = Partial<Record<'tick' | 'target' | 'held' | 'location' | 'expiry', Cell>> & {
  name: Cell;
};

export function renderItemCells(cells: ItemCells): Html {
  return html`<div class="cells">
    <div class="tick">${cells.tick ?? null}</div>
    <div class="name">${cells.name}</div>
    <div>${cells.target ?? null}</div>
    <div>${cells.held ?? null}</div>
    <div class="location">${cells.location ?? null}</div>
    <div class="expiry">${cells.expiry ?? null}</div>
  </div>`;
}

function renderItemRow(cells: ItemCells, note: string): Html {
  return html`<div class="row">
    ${renderItemCells(cells)}
    <p class="secondary item-note">${note}</p>
  </div>`;
}

// Drawn, because a system font may lack the ballot box characters.
function renderCheckbox(isChecked: boolean): Html {
  const checkMark = isChecked ? html`<path d="M3 7.5l3 3 5-7" stroke-width="2" />` : null;
  return html`<svg width="14" height="14">
    <path d="M.5.5h13v13H.5z" />
    ${checkMark}
  </svg>`;
}

function renderExpiry(item: Item, { today, localizer: { t, format } }: RowContext): Cell {
  if (item.expiry === null) return null;
  const date = format.date(item.expiry);
  return isExpired(item, today) ? html`<strong>${t('expiry.expiredOn', { date })}</strong>` : date;
}

function describeFormula(target: Target, { coverage, localizer }: RowContext): string {
  if (target.terms.length === 0) return '';
  const lines = describeTarget(target, coverage, localizer);
  const formula = joinLabels(
    lines.map(({ label, product, value }) =>
      product ? `${label} (${product}) ${value}` : `${label} ${value}`
    )
  );
  const note = getTargetNote(target, coverage, localizer);
  return note ? `${formula}\n${note}` : formula;
}

/** False for a built-in size that the user has never filled in. */
function hasStockDetails(item: Item): boolean {
  const texts = [item.parentItemId, item.name, item.location, item.expiry, item.note];
  return item.heldCount > 0 || texts.some(Boolean);
}

function renderStockRow(item: Item, { measure }: Target, context: RowContext): Html {
  const cells = {
    name: html`<p class="stock-name">${getStockName(item, measure, context.localizer)}</p>`,
    held: describePacks(item.heldCount, item, measure, context.localizer),
    location: item.location,
    expiry: renderExpiry(item, context),
  };
  return renderItemRow(cells, item.note);
}

/** One row for a tick item. A quantity item has a row for its target and one for each size. */
export function renderEntryRows(entry: KitEntry, context: RowContext): Html[] {
  const { item, target } = entry;
  const { format } = context.localizer;
  const tick = renderCheckbox(entry.isSatisfied);
  const name = getEntryName(entry, context.localizer);

  if (target === null) {
    const held = item.ticked && item.heldCount > 0 ? format.number(item.heldCount) : null;
    const expiry = renderExpiry(item, context);
    return [renderItemRow({ tick, name, held, location: item.location, expiry }, item.note)];
  }
  const cells = {
    tick,
    name: html`<strong>${name}</strong>`,
    target: html`<strong>${format.target(target)}</strong>`,
    held: html`<strong>${format.amount(entry.heldAmount, target.measure)}</strong>`,
  };
  const targetRow = renderItemRow(cells, describeFormula(target, context));
  const stockRows = entry.stock
    .filter(hasStockDetails)
    .map((stock) => renderStockRow(stock, target, context));
  return keepWithFirstRow(targetRow, stockRows);
}
