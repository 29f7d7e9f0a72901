/** A4 in points. The page margin applies to all four sides. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const PAGE_MARGIN = 40;

export type PdfPrinter = {
  /** Renders `html` to a file in the cache and returns its URI. May never settle. */
  renderPdf: (html: string) => Promise<string>;
  /** Opens the system print dialog for the PDF at `uri`. Resolves when the user cancels too. */
  openPrintDialog: (uri: string) => Promise<void>;
};
