import type { Files } from '@/services/files/files';
import type { PhotoPicker, PickResult } from '@/services/photos/photo-picker';

import { createSampleJpeg } from '../samples/sample-photos';

export type FakePhotoPicker = PhotoPicker & {
  /** Sets the result of every later pick. */
  setOutcome: (status: PickResult['status']) => void;
  /** Leaves a photo behind, as Android does when it destroys the activity during a pick. */
  addPendingPhoto: () => Promise<void>;
};

/** Writes its files to the same cache directories as the phone's libraries. */
export function createFakePhotoPicker({ cacheDirectory }: Files): FakePhotoPicker {
  let outcome: PickResult['status'] = 'picked';
  let pendingUri: string | null = null;
  let fileCount = 0;

  async function writeCachedJpeg(directory: string): Promise<string> {
    fileCount += 1;
    const path = `${directory}/${fileCount}.jpg`;
    await cacheDirectory.write(path, createSampleJpeg());
    return cacheDirectory.getUri(path);
  }

  return {
    pickPhoto: async () =>
      outcome === 'picked'
        ? { status: outcome, uri: await writeCachedJpeg('ImagePicker') }
        : { status: outcome },
    getPendingPhotoUri: () => {
      const uri = pendingUri;
      pendingUri = null;
      return Promise.resolve(uri);
    },
    encodePhoto: async () => ({
      photoUri: await writeCachedJpeg('ImageManipulator'),
      thumbnailUri: await writeCachedJpeg('ImageManipulator'),
    }),
    setOutcome: (status) => {
      outcome = status;
    },
    addPendingPhoto: async () => {
      pendingUri = await writeCachedJpeg('ImagePicker');
    },
  };
}
