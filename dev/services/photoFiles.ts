import type { PhotoFileStore } from '@/services/types';

const CACHE_NAME = 'draft-photos';

function openCache(): Promise<Cache> {
  return caches.open(CACHE_NAME);
}

async function readBlob(fileName: string): Promise<Blob> {
  const cache = await openCache();
  const response = await cache.match(`/${fileName}`);
  if (!response) throw new Error(`Draft photo ${fileName} does not exist`);
  return response.blob();
}

/** Keeps draft photos in the browser's Cache Storage, which survives a reload. */
export const photoFiles: PhotoFileStore = {
  async saveFile(fileName, sourceUri) {
    const cache = await openCache();
    const source = await fetch(sourceUri);
    await cache.put(`/${fileName}`, new Response(await source.blob()));
  },
  async getFileUri(fileName) {
    return URL.createObjectURL(await readBlob(fileName));
  },
  async listFileNames() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  async deleteFile(fileName) {
    const cache = await openCache();
    await cache.delete(`/${fileName}`);
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
  async appendFilePart(formData, partName, fileName) {
    formData.append(partName, await readBlob(fileName), fileName);
  },
};
