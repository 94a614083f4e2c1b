import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { JpegFile, PhotoSelection, PhotoService, PhotoSource } from './types';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

function toSelection(result: ImagePicker.ImagePickerResult): PhotoSelection {
  return { isDenied: false, uris: result.assets?.map((asset) => asset.uri) ?? [] };
}

async function selectPhotos(source: PhotoSource, maxCount: number): Promise<PhotoSelection> {
  if (source === 'camera') {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { isDenied: true };
    return toSelection(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  }
  // The system photo picker runs outside the app's process and needs no permission.
  return toSelection(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  );
}

async function convertToJpeg(uri: string): Promise<JpegFile> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has its EXIF orientation applied, so its dimensions are the upright ones.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const output = await context.renderAsync();
  try {
    return await output.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // Native bitmaps take tens of megabytes each, so they do not wait for garbage collection.
    original.release();
    output.release();
    context.release();
  }
}

export const photos: PhotoService = { selectPhotos, convertToJpeg };
