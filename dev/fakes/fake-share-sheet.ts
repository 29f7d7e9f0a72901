import type { ShareSheet } from '@/services/share/share-sheet';

export type FakeShareSheet = ShareSheet & {
  sharedFiles: Parameters<ShareSheet['shareFile']>[0][];
  sharedTexts: string[];
  /** While true, both calls reject. */
  isFailing: boolean;
};

export function createFakeShareSheet(): FakeShareSheet {
  function throwIfFailing(): void {
    if (shareSheet.isFailing) throw new Error('Sharing failed because isFailing is true');
  }

  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    sharedTexts: [],
    isFailing: false,
    shareFile: async (file) => {
      throwIfFailing();
      shareSheet.sharedFiles.push(file);
    },
    shareText: async (text) => {
      throwIfFailing();
      shareSheet.sharedTexts.push(text);
    },
  };
  return shareSheet;
}
