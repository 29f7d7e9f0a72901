import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhonePhotoPicker } from './phone-photo-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///ImagePicker/1.heic' }] };
const picker = createPhonePhotoPicker();

/** Each saved file's URI states the size and the format with which it was saved. */
function mockOriginalSize(originalSize) {
  ImageManipulator.manipulate.mockImplementation(() => {
    let { width, height } = originalSize;
    return {
      resize: (size) => {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [width * scale, height * scale];
      },
      renderAsync: async () => ({
        width,
        height,
        saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }),
        release: jest.fn(),
      }),
      release: jest.fn(),
    };
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('pickPhoto', () => {
  test('opens the gallery without asking for a permission', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
    expect(await picker.pickPhoto('gallery')).toEqual({
      status: 'picked',
      uri: 'file:///ImagePicker/1.heic',
    });
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a cancelled pick', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickPhoto('camera')).toEqual({ status: 'cancelled' });
  });

  test('does not launch the camera without the permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await picker.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('launches the camera once the permission was granted in the system settings', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
    await picker.pickPhoto('camera');
    expect(await picker.pickPhoto('camera')).toMatchObject({ status: 'picked' });
  });

  test.each([
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'noCamera'],
    ['ERR_USER_REJECTED_PERMISSIONS', 'permissionDenied'],
  ])('maps %s to %s', async (code, status) => {
    ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await picker.pickPhoto('camera')).toEqual({ status });
  });

  test('rejects with any other camera error', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(picker.pickPhoto('camera')).rejects.toThrow('ENOSPC');
  });
});

describe('getPendingPhotoUri', () => {
  test.each([
    ['a picked photo', PICKED_RESULT, 'file:///ImagePicker/1.heic'],
    ['no result', null, null],
    ['a cancelled pick', { canceled: true, assets: null }, null],
    ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, null],
  ])('handles %s', async (_name, result, expectedUri) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await picker.getPendingPhotoUri()).toBe(expectedUri);
  });
});

describe('encodePhoto', () => {
  test.each([
    ['limits the width of a landscape photo', 4800, 2400, '2400x1200.jpeg', '640x320.jpeg'],
    ['limits the height of a portrait photo', 2400, 4800, '1200x2400.jpeg', '320x640.jpeg'],
    ['re-encodes a small photo without enlarging it', 300, 200, '300x200.jpeg', '300x200.jpeg'],
  ])('%s', async (_name, width, height, photoUri, thumbnailUri) => {
    mockOriginalSize({ width, height });
    expect(await picker.encodePhoto('file:///1.heic')).toEqual({ photoUri, thumbnailUri });
  });
});
