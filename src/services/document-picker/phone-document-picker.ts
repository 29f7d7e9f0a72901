import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from './document-picker';

export function createPhoneDocumentPicker(): DocumentPicker {
  return {
    pickFile: async () => {
      // iOS already hands over a temporary copy; a second one would leave the first behind.
      const copyToCacheDirectory = Platform.OS === 'android';
      // A MIME filter would grey out an archive that was renamed or sent through a messenger.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
      return assets?.[0]?.uri ?? null;
    },
  };
}
