import * as ImagePicker from 'expo-image-picker';

import { photos } from '@/services/photos';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));

beforeEach(() => jest.clearAllMocks());

test('a file named a.jpg is encoded again, because its bytes may be HEIC', async () => {
  Object.assign(mockImage, { width: 800, height: 600 });

  await photos.convertToJpeg('file:///a.jpg');

  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test.each([
  { width: 4032, height: 3024, expectedCalls: [[{ width: 2048 }]] },
  { width: 3024, height: 4032, expectedCalls: [[{ height: 2048 }]] },
  { width: 2048, height: 2048, expectedCalls: [] },
  { width: 640, height: 480, expectedCalls: [] },
])(
  '$width×$height is limited to 2048 px and never upscaled',
  async ({ expectedCalls, ...size }) => {
    Object.assign(mockImage, size);

    await photos.convertToJpeg('file:///a.heic');

    expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
  },
);

test('a denied camera permission is reported without opening the camera', async () => {
  expect(await photos.selectPhotos('camera', 1)).toEqual({ isDenied: true });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a cancelled selection has no photos', async () => {
  expect(await photos.selectPhotos('library', 10)).toEqual({ isDenied: false, uris: [] });
});
