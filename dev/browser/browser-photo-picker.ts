import type { Files } from '@/services/files/files';
import {
  MAX_PHOTO_SIDE,
  MAX_THUMBNAIL_SIDE,
  type PhotoPicker,
  type PickResult,
} from '@/services/photos/photo-picker';

function chooseImageFile(): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' }
      );
    });
    input.click();
  });
}

async function encodeJpeg(image: HTMLImageElement, maxSide: number): Promise<Uint8Array> {
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** The gallery is the browser's file dialog. The camera follows the browser's camera permission. */
export function createBrowserPhotoPicker({ cacheDirectory }: Files): PhotoPicker {
  async function writeJpeg(image: HTMLImageElement, maxSide: number): Promise<string> {
    const path = `ImageManipulator/${crypto.randomUUID()}.jpg`;
    await cacheDirectory.write(path, await encodeJpeg(image, maxSide));
    return cacheDirectory.getUri(path);
  }

  return {
    pickPhoto: async (source) => {
      if (source === 'gallery') return chooseImageFile();
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return { status: state === 'denied' ? 'permissionDenied' : 'noCamera' };
    },
    getPendingPhotoUri: () => Promise.resolve(null),
    encodePhoto: async (uri) => {
      const image = new Image();
      image.src = uri;
      await image.decode();
      return {
        photoUri: await writeJpeg(image, MAX_PHOTO_SIDE),
        thumbnailUri: await writeJpeg(image, MAX_THUMBNAIL_SIDE),
      };
    },
  };
}
