import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './document-picker';

export function createPhoneDocumentPicker(): DocumentPicker {
  return {
    pickFile: async () => {
      // A MIME filter would grey out an archive that was renamed or sent through a messenger.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return assets?.[0]?.uri ?? null;
    },
  };
}
