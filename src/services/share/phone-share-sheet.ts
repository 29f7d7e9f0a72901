import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './share-sheet';

/** Android reads `mimeType` and iOS reads `UTI`. */
const FILE_TYPE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export function createPhoneShareSheet(): ShareSheet {
  return {
    shareFile: ({ uri, type, title }) =>
      shareAsync(uri, { ...FILE_TYPE_OPTIONS[type], dialogTitle: title }),

    shareText: async (text) => {
      await Share.share({ message: text });
    },
  };
}
