import type { Image } from '@/api/generated/types.gen';
import { httpClient, SLOW_REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import type { PhotoFileStore } from '@/services/types';

interface UploadOptions {
  /** `chat` makes the image private. */
  purpose?: 'chat';
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/**
 * Uploads the draft photo `fileName`. The generated client cannot send this request: it serializes
 * React Native's file part as JSON text.
 */
export async function uploadImage(
  photoFiles: PhotoFileStore,
  fileName: string,
  { purpose, onProgress }: UploadOptions = {},
): Promise<Image> {
  const formData = new FormData();
  if (purpose) formData.append('purpose', purpose);
  await photoFiles.appendFilePart(formData, 'file', fileName);
  const response = await httpClient.postForm<Image>('/media', formData, {
    timeout: SLOW_REQUEST_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}
