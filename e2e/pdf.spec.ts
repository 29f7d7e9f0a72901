import type { Page } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { z } from 'zod';

import { toCalendarDate } from '@/domain/calendar-date';
import { PLAN_ENTRY_KINDS } from '@/domain/enums';
import { LANGUAGES } from '@/domain/languages';
import { RECORD_LIMITS, TEXT_LIMITS } from '@/domain/limits';
import { createOverview } from '@/domain/overview';
import { getEntryName } from '@/i18n/item-labels';
import { createLocalizer } from '@/i18n/localizer';
import { renderPdfDocument } from '@/services/export/pdf-document';

import { createSample } from '../dev/samples/create-sample';
import { expect, test } from './support/fixtures';

// `PDF_LANGUAGE=ka npm run test:e2e -- pdf` writes that language's PDFs to screenshots/pdf/.
const language = z.enum(LANGUAGES).parse(process.env.PDF_LANGUAGE ?? 'en');
const localizer = createLocalizer(language, 'L');
const { t } = localizer;
const NOW = new Date('2027-01-10T12:00:00Z');
const MARKUP_NAME = '<b>Tom & "Jo"</b>';

/** Removes what a PDF changes in text: line wrapping and ligatures. */
function normalizeText(text: string) {
  return text.normalize('NFKC').replace(/\s/g, '');
}

async function exportHtml(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('export.share') }).click();
  await download;
  return page.evaluate(() => previewServices.pdfPrinter.renderedDocuments.join(''));
}

async function printPdf(page: Page, html: string, fileName: string) {
  await page.goto('about:blank');
  await page.setContent(html);
  const path = `screenshots/pdf/${fileName}-${language}.pdf`;
  const pdf = await getDocumentProxy(
    new Uint8Array(await page.pdf({ path, preferCSSPageSize: true }))
  );
  const pageTexts = (await extractText(pdf)).text.map(normalizeText);
  const pageImages = await Promise.all(pageTexts.map((_, index) => extractImages(pdf, index + 1)));
  const rowTexts = (await page.locator('.row').allInnerTexts()).map(normalizeText);
  return { pageTexts, rowTexts, images: pageImages.flat() };
}

function expectCleanPageBreaks({ pageTexts, rowTexts }: Awaited<ReturnType<typeof printPdf>>) {
  const brokenRows = rowTexts.filter((row) => !pageTexts.some((text) => text.includes(row)));
  expect(brokenRows).toEqual([]);
  expect(pageTexts).not.toContain('');
  expect(pageTexts[0]).toContain('112');
  expect(pageTexts[0]).toContain(normalizeText(t('pdf.continued')));
}

for (const sample of ['premium', 'large'] as const) {
  test(`the PDF of the ${sample} sample lists every kit, item and location, with the photos`, async ({
    page,
    openPreview,
  }) => {
    await openPreview({ sample, language, now: NOW.toISOString() }, '/export');
    const pdf = await printPdf(page, await exportHtml(page), sample);

    const { kits } = createOverview(createSample(sample, NOW), toCalendarDate(NOW));
    const expectedTexts = kits.flatMap(({ kit, entries, hiddenEntries }) => [
      t(`kits.names.${kit.type}`),
      ...[...entries, ...hiddenEntries].flatMap((entry) => [
        getEntryName(entry, localizer),
        ...entry.stock.flatMap((item) => [item.name, item.location, item.note]),
      ]),
    ]);
    const kitText = pdf.pageTexts.slice(1).join('');
    expect(expectedTexts.filter((text) => !kitText.includes(normalizeText(text)))).toEqual([]);
    expect(pdf.images).toContainEqual(expect.objectContaining({ width: 480, height: 320 }));
    expectCleanPageBreaks(pdf);
  });
}

test('a name with markup prints as typed', async ({ page, openPreview }) => {
  await openPreview({ sample: 'premium', language }, '/plan');
  await page.getByRole('button', { name: t('plan.add.meeting') }).click();
  await page.getByRole('textbox', { name: t('common.name'), exact: true }).fill(MARKUP_NAME);
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await page.getByRole('button', { name: t('export.action'), exact: true }).click();
  const { pageTexts } = await printPdf(page, await exportHtml(page), 'markup');
  expect(pageTexts[0]).toContain(normalizeText(MARKUP_NAME));
});

test('the longest plan leaves the first page whole and prints in full after it', async ({
  page,
}) => {
  const fillText = (length: number) => 'Wandsworth Common Meadow '.repeat(20).slice(0, length);
  const planEntries = Array.from({ length: RECORD_LIMITS.planEntries }, (_, index) => ({
    id: `entry-${index}`,
    kind: PLAN_ENTRY_KINDS[index % PLAN_ENTRY_KINDS.length] ?? 'meeting',
    utilityKind: null,
    label: `${index}${'W'.repeat(TEXT_LIMITS.name - 2)}`,
    value: fillText(TEXT_LIMITS.planValue),
    detail: fillText(index < 4 ? 150 : TEXT_LIMITS.planDetail),
  }));
  const overview = createOverview(
    { ...createSample('premium', NOW), planEntries },
    toCalendarDate(NOW)
  );
  const pdf = await printPdf(page, renderPdfDocument(overview, [], localizer), 'longest-plan');

  const laterText = pdf.pageTexts.slice(1).join('');
  for (const { label, value, detail } of planEntries) {
    expect(laterText).toContain(normalizeText(label + value + detail));
  }
  expectCleanPageBreaks(pdf);
});
