import type { DocumentPicker } from '@/services/document-picker/document-picker';
import type { Files } from '@/services/files/files';

const COPY_PATH = 'DocumentPicker/picked-file';

export type FakeDocumentPicker = DocumentPicker & {
  /** Sets the content of the file that the user picks. Null, the default, cancels the picker. */
  selectFile: (content: Uint8Array | null) => void;
};

export function createFakeDocumentPicker({ cacheDirectory }: Files): FakeDocumentPicker {
  let selectedContent: Uint8Array | null = null;
  return {
    selectFile: (content) => {
      selectedContent = content;
    },
    pickFile: async () => {
      if (selectedContent === null) return null;
      await cacheDirectory.write(COPY_PATH, selectedContent);
      return cacheDirectory.getUri(COPY_PATH);
    },
  };
}
