import type { Overview } from '@/domain/overview';
import type { DocPhoto } from '@/domain/schema';
import { createLocalizer } from '@/i18n/localizer';

import type { Files } from '../files/files';
import { getThumbnailPath } from '../photos/photo-paths';
import type { Services } from '../services';
import { EXPORTS_DIRECTORY } from '../storage/storage-paths';
import { removeTransferFiles } from '../storage/transfer-files';
import type * as PdfDocument from './pdf-document';
import { createPdfFileName } from './pdf-file-name';
import type { Thumbnail } from './plan-sections';

const RENDER_TIMEOUT_MS = 60_000;

export type PdfFile = { uri: string; title: string };

async function readThumbnail({ privateDirectory }: Files, photo: DocPhoto): Promise<Thumbnail> {
  const path = getThumbnailPath(photo.id);
  const base64 = privateDirectory.exists(path) ? await privateDirectory.readBase64(path) : null;
  return { photo, base64 };
}

/** Resolves null when `rendering` has not settled within `RENDER_TIMEOUT_MS`. */
function applyTimeout(rendering: Promise<string>): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), RENDER_TIMEOUT_MS);
    void rendering.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Replaces the previous export with a new PDF in the cache. Resolves null after a timeout. */
export async function createPdfFile(
  overview: Overview,
  { files, pdfPrinter }: Pick<Services, 'files' | 'pdfPrinter'>
): Promise<PdfFile | null> {
  const { settings, docPhotos } = overview.data;
  const localizer = createLocalizer(settings.language, settings.unit);
  await removeTransferFiles(files);
  const thumbnails = await Promise.all(docPhotos.map((photo) => readThumbnail(files, photo)));

  // Required here, so that the document's modules are not evaluated at launch.
  const { renderPdfDocument }: typeof PdfDocument = require('./pdf-document');
  const renderedUri = await applyTimeout(
    pdfPrinter.renderPdf(renderPdfDocument(overview, thumbnails, localizer))
  );
  if (renderedUri === null) return null;

  const title = localizer.t('pdf.title');
  const path = `${EXPORTS_DIRECTORY}/${createPdfFileName(title, overview.today)}`;
  await files.cacheDirectory.moveFrom(renderedUri, path);
  return { uri: files.cacheDirectory.getUri(path), title };
}
