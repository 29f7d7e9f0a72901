import { PLAN_ENTRY_KINDS } from '@/domain/enums';
import type { DocPhoto, PlanEntry } from '@/domain/schema';
import type { Localizer } from '@/i18n/localizer';
import { getPhotoTitle } from '@/i18n/plan-labels';

import { html, type Html } from './html';
import { createPlanRow, renderLabelledRow, renderTitledGroups } from './rows';

const PHOTOS_PER_ROW = 3;

/** `base64` is null when the thumbnail file is missing. */
export type Thumbnail = { photo: DocPhoto; base64: string | null };

export function renderPlanSection(
  entries: readonly PlanEntry[],
  localizer: Localizer
): Html | null {
  if (entries.length === 0) return null;
  const { t } = localizer;
  const groups = PLAN_ENTRY_KINDS.map((kind) => ({
    heading: html`<h3>${t(`plan.sections.${kind}`)}</h3>`,
    rows: entries
      .filter((entry) => entry.kind === kind)
      .map((entry) => renderLabelledRow(createPlanRow(entry, localizer))),
  }));
  return renderTitledGroups(html`<h2>${t('pdf.title')}</h2>`, groups);
}

// Inlined, because iOS loads no file:// image while printing.
function renderThumbnail({ photo, base64 }: Thumbnail, localizer: Localizer): Html {
  const image =
    base64 === null
      ? html`<p>${localizer.t('photos.missingTitle')}</p>`
      : html`<img alt="" src="data:image/jpeg;base64,${base64}" />`;
  return html`<figure><strong>${getPhotoTitle(photo, localizer)}</strong>${image}</figure>`;
}

export function renderPhotoSection(
  thumbnails: readonly Thumbnail[],
  localizer: Localizer
): Html | null {
  if (thumbnails.length === 0) return null;
  const figures = thumbnails.map((thumbnail) => renderThumbnail(thumbnail, localizer));
  const rows: Html[] = [];
  for (let index = 0; index < figures.length; index += PHOTOS_PER_ROW) {
    rows.push(
      html`<div class="photos block">${figures.slice(index, index + PHOTOS_PER_ROW)}</div>`
    );
  }
  const title = html`<h2>${localizer.t('photos.section')}</h2>`;
  return renderTitledGroups(title, [{ heading: null, rows }]);
}
