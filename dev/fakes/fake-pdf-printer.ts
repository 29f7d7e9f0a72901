import type { PdfPrinter } from '@/services/export/pdf-printer';
import type { Files } from '@/services/files/files';

export type FakePdfPrinter = PdfPrinter & {
  /** The HTML of each render, oldest first. */
  renderedDocuments: string[];
  /** The URI of each file sent to the print dialog, oldest first. */
  printedUris: string[];
};

/** Writes the HTML itself to the file where the phone would write a PDF. */
export function createFakePdfPrinter({ cacheDirectory }: Files): FakePdfPrinter {
  const renderedDocuments: string[] = [];
  const printedUris: string[] = [];
  return {
    renderedDocuments,
    printedUris,
    renderPdf: async (html) => {
      renderedDocuments.push(html);
      const path = `Print/${renderedDocuments.length}.pdf`;
      await cacheDirectory.write(path, html);
      return cacheDirectory.getUri(path);
    },
    openPrintDialog: (uri) => {
      printedUris.push(uri);
      return Promise.resolve();
    },
  };
}
