import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { photoFiles } from '@/services/photoFiles';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

async function saveDraftPhoto(fileName: string) {
  const temporaryFile = new File(Paths.cache, 'converted.jpg');
  temporaryFile.write('JPEG bytes');
  await photoFiles.saveFile(fileName, temporaryFile.uri);
}

beforeEach(async () => {
  await photoFiles.deleteAllFiles();
  jest.clearAllMocks();
});

test('a saved photo is in the document directory, which the system does not purge', async () => {
  await saveDraftPhoto('a.jpg');

  const uri = await photoFiles.getFileUri('a.jpg');

  expect(uri).toBe(`${Paths.document.uri}draft-photos/a.jpg`);
  expect(await new File(uri).text()).toBe('JPEG bytes');
});

test('deleteFile keeps the other photos', async () => {
  await saveDraftPhoto('a.jpg');
  await saveDraftPhoto('b.jpg');

  await photoFiles.deleteFile('a.jpg');

  expect(await photoFiles.listFileNames()).toEqual(['b.jpg']);
});

test('deleteAllFiles deletes the draft photos and the image caches', async () => {
  await saveDraftPhoto('a.jpg');

  await photoFiles.deleteAllFiles();

  expect(await photoFiles.listFileNames()).toEqual([]);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
