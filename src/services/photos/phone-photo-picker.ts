import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { hasErrorCode } from '@/lib/error-code';

import {
  MAX_PHOTO_SIDE,
  MAX_THUMBNAIL_SIDE,
  type EncodedPhoto,
  type PhotoPicker,
  type PickResult,
} from './photo-picker';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };
const JPEG_QUALITY = 0.8;

function toPickResult(result: ImagePickerResult): PickResult {
  const asset = result.assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'permissionDenied' };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    if (hasErrorCode(error, 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT')) return { status: 'noCamera' };
    // Android 7 to 9 also asks for the storage permission, inside launchCameraAsync.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'permissionDenied' };
    throw error;
  }
}

async function getPendingPhotoUri(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

async function saveJpeg(original: ImageRef, maxSide: number): Promise<string> {
  const { width, height } = original;
  const context = ImageManipulator.manipulate(original);
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return uri;
}

// Saving decoded pixels drops the metadata, which the picker's own `exif: false` leaves in the file.
async function encodePhoto(uri: string): Promise<EncodedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the picker's size may be 0.
  const original = await context.renderAsync();
  try {
    return {
      photoUri: await saveJpeg(original, MAX_PHOTO_SIDE),
      thumbnailUri: await saveJpeg(original, MAX_THUMBNAIL_SIDE),
    };
  } finally {
    context.release();
    original.release();
  }
}

export function createPhonePhotoPicker(): PhotoPicker {
  return {
    pickPhoto: async (source) =>
      source === 'camera'
        ? takePhoto()
        : toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS)),
    getPendingPhotoUri,
    encodePhoto,
  };
}
