import type { Overview } from '@/domain/overview';
import type { Localizer } from '@/i18n/localizer';

import { renderHouseholdSection } from './household-section';
import { html } from './html';
import { renderKitSection } from './kit-section';
import { renderPhotoSection, renderPlanSection, type Thumbnail } from './plan-sections';
import { PRINT_STYLES } from './print-styles';
import { renderSummaryPage } from './summary-page';

/** The whole PDF as one self-contained HTML document. */
export function renderPdfDocument(
  overview: Overview,
  thumbnails: readonly Thumbnail[],
  localizer: Localizer
): string {
  const { data, kits, today } = overview;
  const styleElement = { markup: `<style>${PRINT_STYLES}</style>` };
  return html`<!doctype html>
    <html lang="${localizer.language}">
      <head>
        <meta charset="utf-8" />
        <title>${localizer.t('pdf.title')}</title>
        ${styleElement}
      </head>
      <body>
        ${[
          renderSummaryPage(overview, localizer),
          renderHouseholdSection(data, localizer),
          kits.map((kit) => renderKitSection(kit, today, localizer)),
          renderPlanSection(data.planEntries, localizer),
          renderPhotoSection(thumbnails, localizer),
        ]}
      </body>
    </html>`.markup;
}
