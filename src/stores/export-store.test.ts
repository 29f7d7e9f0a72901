import { getThumbnailPath } from '@/services/photos/photo-paths';

import { createSample } from '../../dev/samples/create-sample';
import { writeSamplePhotos } from '../../dev/samples/sample-photos';
import { NOW } from '../../test/builders';
import { createTestServices } from '../../test/test-services';
import { createStores } from './create-stores';

const PDF_URI = 'file:///cache/Exports/Tideover-Emergency-plan-2027-01-10.pdf';

async function createExportFixture() {
  const services = createTestServices();
  const data = createSample('premium', NOW);
  await writeSamplePhotos(services.files, data.docPhotos);
  const { appStore, exportStore } = createStores(services);
  appStore.getState().replaceData(data);
  return { services, data, getState: exportStore.getState, ...exportStore.getState() };
}

afterEach(() => jest.useRealTimers());

test('shares the PDF under a readable name', async () => {
  const { services, exportPdf } = await createExportFixture();
  await exportPdf('share');
  expect(services.shareSheet.sharedFiles).toEqual([
    { uri: PDF_URI, type: 'pdf', title: 'Emergency plan' },
  ]);
});

test('opens the print dialog with the same file', async () => {
  const { services, exportPdf } = await createExportFixture();
  await exportPdf('print');
  expect(services.pdfPrinter.printedUris).toEqual([PDF_URI]);
});

test('removes the previous PDF at the next export', async () => {
  const { services, exportPdf } = await createExportFixture();
  await services.files.cacheDirectory.write('Exports/old.pdf', 'old');
  await services.files.cacheDirectory.write('Print/late.pdf', 'late');
  await exportPdf('share');
  expect([...services.files.contents.keys()].filter((uri) => uri.endsWith('.pdf'))).toEqual([
    PDF_URI,
  ]);
});

test('opens one share sheet after a double tap', async () => {
  const { services, exportPdf } = await createExportFixture();
  await Promise.all([exportPdf('share'), exportPdf('share')]);
  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test('names a missing photo and still exports the others', async () => {
  const { services, data, exportPdf } = await createExportFixture();
  await services.files.privateDirectory.remove(getThumbnailPath(data.docPhotos[0].id));
  await exportPdf('share');
  const [document] = services.pdfPrinter.renderedDocuments;
  expect(document).toContain('Photo missing');
  expect(document.match(/<img/g)).toHaveLength(2);
});

test('reports a failed render, and succeeds on the next attempt', async () => {
  const { services, exportPdf, getState } = await createExportFixture();
  services.faults.fillDisk();
  await exportPdf('share');
  expect(getState()).toMatchObject({ status: 'idle', failure: 'renderFailed' });
  services.faults.reset();
  await exportPdf('share');
  expect(getState().failure).toBeNull();
});

test('reports a share sheet that does not open', async () => {
  const { services, exportPdf, getState } = await createExportFixture();
  services.shareSheet.isFailing = true;
  await exportPdf('share');
  expect(getState()).toMatchObject({ status: 'idle', failure: 'openFailed' });
});

test('times out after 60 seconds and shares nothing when the render ends later', async () => {
  const { services, exportPdf, getState } = await createExportFixture();
  jest.useFakeTimers();
  services.pdfPrinter.renderPdf = () =>
    new Promise((resolve) => setTimeout(resolve, 90_000, 'file:///cache/Print/1.pdf'));
  void exportPdf('share');
  await jest.advanceTimersByTimeAsync(59_000);
  expect(getState().status).toBe('rendering');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getState()).toMatchObject({ status: 'idle', failure: 'timedOut' });
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('opens no sheet for a cancelled export', async () => {
  const { services, exportPdf, cancelExport, getState } = await createExportFixture();
  const pendingExport = exportPdf('share');
  cancelExport();
  await pendingExport;
  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect(getState()).toMatchObject({ status: 'idle', failure: null });
});
