import { createFakeShareSheet, type FakeShareSheet } from '../fakes/fake-share-sheet';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** The recording fake, which also downloads whatever is shared. */
export function createBrowserShareSheet(): FakeShareSheet {
  const shareSheet = createFakeShareSheet();
  const { shareFile, shareText } = shareSheet;

  shareSheet.shareFile = async (file) => {
    await shareFile(file);
    const fileName = file.uri.slice(file.uri.lastIndexOf('/') + 1);
    // The preview's PDF printer writes the HTML source in place of a PDF.
    downloadUrl(file.uri, file.type === 'pdf' ? `${fileName}.html` : fileName);
  };
  shareSheet.shareText = async (text) => {
    await shareText(text);
    downloadUrl(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'shared-text.txt');
  };
  return shareSheet;
}
