import { printAsync, printToFileAsync } from 'expo-print';

import { hasErrorCode } from '@/lib/error-code';

import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH, type PdfPrinter } from './pdf-printer';

async function renderPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    // iOS only. Android takes its margins from the document's @page rule.
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
    // Android only. Without it the system font size would change the page layout.
    textZoom: 100,
  });
  return uri;
}

async function openPrintDialog(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

export function createPhonePdfPrinter(): PdfPrinter {
  return { renderPdf, openPrintDialog };
}
