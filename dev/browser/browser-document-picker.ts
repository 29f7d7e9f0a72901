import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/services/document-picker/document-picker';
import type { Files } from '@/services/files/files';

import { createFakeDocumentPicker } from '../fakes/fake-document-picker';

/** Opens the browser's file chooser and copies the file into the cache, as a phone does. */
export function createBrowserDocumentPicker(files: Files): DocumentPicker {
  const fakePicker = createFakeDocumentPicker(files);
  return {
    pickFile: async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      fakePicker.selectFile(file ? new Uint8Array(await file.arrayBuffer()) : null);
      return fakePicker.pickFile();
    },
  };
}
