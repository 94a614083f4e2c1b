import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFileStore } from './types';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

// iOS moves the document directory when the app updates, so URIs are built on read.
function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'draft-photos');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(openDirectory(), fileName);
}

export const photoFiles: PhotoFileStore = {
  saveFile: (fileName, sourceUri) => new File(sourceUri).move(getFile(fileName)),
  getFileUri: async (fileName) => getFile(fileName).uri,
  listFileNames: async () =>
    openDirectory()
      .list()
      .map((file) => file.name),
  deleteFile: async (fileName) => getFile(fileName).delete(),
  async deleteAllFiles() {
    openDirectory().delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
  appendFilePart: async (formData, partName, fileName) =>
    formData.append(partName, { uri: getFile(fileName).uri, name: fileName, type: 'image/jpeg' }),
};
