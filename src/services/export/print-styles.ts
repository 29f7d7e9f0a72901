import { PAGE_MARGIN } from './pdf-printer';

// Black on white with no fills, for a home printer. Rows are blocks, because WebKit splits table
// rows across pages.
export const PRINT_STYLES = `
@page { size: A4; margin: ${PAGE_MARGIN}pt; }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; margin: 0; }
body {
  color: #000;
  font: 9.5pt/1.3 -apple-system, Roboto, 'Noto Sans', Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
h1 { font-size: 24pt; line-height: 1.15; }
h2 { font-size: 16pt; margin-top: 20pt; }
h3 { font-size: 11pt; margin-top: 12pt; padding-bottom: 3pt; border-bottom: 1.2pt solid; }
.block { break-inside: avoid; }
.new-page { break-before: page; }
.new-page h2:first-child { margin-top: 0; }
.secondary { font-size: 8.5pt; color: #333; }
.callout { margin-top: 8pt; padding: 7pt 10pt; border: 1pt solid; border-radius: 4pt; }

.row { break-inside: avoid; padding: 3.5pt 0; border-bottom: 0.5pt solid #999; }
.cells { display: flex; gap: 8pt; }
.cells > * { flex: 1 1 0; min-width: 0; }
.cells > .wide { flex-grow: 2; }
.cells > .name { flex-grow: 2.2; }
.cells > .location { flex-grow: 1.7; }
.cells > .tick { flex: none; width: 11pt; }
.cells > .expiry { flex-grow: 1.6; }
.column-titles { margin-top: 10pt; padding-bottom: 3pt; border-bottom: 1.2pt solid; font-size: 8pt; }
.column-titles .cells { align-items: flex-end; }
.column-titles h3 { margin: 0 0 0 -19pt; padding: 0; border: 0; }
.kit-name { font-size: 8pt; font-weight: normal; display: inline-block; }
.stock-name { padding-left: 8pt; }
.item-note { margin-left: 19pt; }
.tick svg { display: block; margin-top: 1pt; fill: none; stroke: #000; }

.summary { font-size: 11.5pt; }
.summary h3 { font-size: 13pt; margin-top: 14pt; }
.summary .secondary, .summary .detail { font-size: 10pt; }
.footnote { margin-top: 10pt; }
.masthead { display: flex; gap: 16pt; align-items: center; justify-content: space-between; }
.emergency { flex: none; width: 140pt; padding: 8pt; border: 2.5pt solid; border-radius: 6pt; text-align: center; }
.emergency-number { font-size: 38pt; font-weight: bold; line-height: 1.05; }

.photos { display: flex; gap: 12pt; padding-top: 10pt; }
.photos figure { width: calc((100% - 24pt) / 3); }
.photos img { display: block; max-width: 100%; max-height: 190pt; margin-top: 3pt; border: 0.5pt solid #999; }
`;
