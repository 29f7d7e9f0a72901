import { printAsync, printToFileAsync } from 'expo-print';

import { createPhonePdfPrinter } from './phone-pdf-printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const printer = createPhonePdfPrinter();

test('renders A4 with margins, independent of the system font size', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///Print/1.pdf', numberOfPages: 1 });
  expect(await printer.renderPdf('<p>Plan</p>')).toBe('file:///Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Plan</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

test('passes the file to the print dialog', async () => {
  await printer.openPrintDialog('file:///Exports/Plan.pdf');
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///Exports/Plan.pdf' });
});

test('resolves when the user closes the iOS print dialog', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' })
  );
  await expect(printer.openPrintDialog('file:///Plan.pdf')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('Failed'), { code: 'ERR_PRINTING_JOB_FAILED' })
  );
  await expect(printer.openPrintDialog('file:///Plan.pdf')).rejects.toThrow('Failed');
});
