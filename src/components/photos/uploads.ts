import {
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { getServerTime } from '@/api/serverClock';
import { uploadImage } from '@/api/uploadImage';
import { isDraftPhoto, type FormPhoto } from '@/components/photos/formPhoto';
import { getUploadKey } from '@/query/draftStorage';
import { parseStoredJson } from '@/query/userStorage';
import { useUserStorage } from '@/query/useStoredValue';
import { useServices } from '@/services/ServicesContext';

// The server deletes an upload that no record references after 24 hours.
const UPLOAD_LIFETIME_MS = 23 * 60 * 60 * 1000;

interface StoredUpload {
  url: string;
  expiresAt: number;
}

function getProgressKey(fileName: string): string[] {
  return ['photo-upload-progress', fileName];
}

/**
 * The URL of a draft photo is a query, so its tile and the form's submission share one request.
 * The result is stored, so a refetch or a restart sends only the photos that are missing.
 */
function useUploadOptions(): (fileName: string) => UseQueryOptions<string> {
  const { photoFiles } = useServices();
  const storage = useUserStorage();
  return (fileName) => ({
    queryKey: ['photo-upload', fileName],
    staleTime: 0,
    queryFn: async ({ client }) => {
      const storedUpload = parseStoredJson<StoredUpload>(storage.getItem(getUploadKey(fileName)));
      if (storedUpload && storedUpload.expiresAt > getServerTime()) return storedUpload.url;
      const onProgress = (progress: number): void =>
        void client.setQueryData(getProgressKey(fileName), progress);
      onProgress(0);
      const { url } = await uploadImage(photoFiles, fileName, { onProgress });
      const upload: StoredUpload = { url, expiresAt: getServerTime() + UPLOAD_LIFETIME_MS };
      storage.setItem(getUploadKey(fileName), JSON.stringify(upload));
      return url;
    },
  });
}

interface PhotoUpload {
  status: 'pending' | 'error' | 'success';
  /** From 0 to 1. */
  progress: number;
  retry: () => void;
}

/** Uploads the draft photo `fileName` and reports its state. */
export function usePhotoUpload(fileName: string): PhotoUpload {
  const getUploadOptions = useUploadOptions();
  const { status, refetch } = useQuery(getUploadOptions(fileName));
  const progressQuery = useQuery<number>({
    queryKey: getProgressKey(fileName),
    queryFn: skipToken,
  });
  return { status, progress: progressQuery.data ?? 0, retry: () => void refetch() };
}

/** True if the upload of one of `photos` has failed. It starts no upload. */
export function useHasFailedUpload(photos: FormPhoto[]): boolean {
  const getUploadOptions = useUploadOptions();
  return useQueries({
    queries: photos
      .filter(isDraftPhoto)
      .map(({ fileName }) => ({ ...getUploadOptions(fileName), enabled: false })),
    combine: (uploads) => uploads.some(({ isError }) => isError),
  });
}

interface PhotoUploader {
  /** Resolves with the URLs of `photos`, in order. It uploads only those that have none yet. */
  uploadPhotos: (photos: FormPhoto[]) => Promise<string[]>;
  uploadPhoto: (photo: FormPhoto) => Promise<string>;
}

export function usePhotoUploader(): PhotoUploader {
  const queryClient = useQueryClient();
  const getUploadOptions = useUploadOptions();

  async function uploadPhoto(photo: FormPhoto): Promise<string> {
    return isDraftPhoto(photo) ? queryClient.query(getUploadOptions(photo.fileName)) : photo.url;
  }

  return { uploadPhoto, uploadPhotos: (photos) => Promise.all(photos.map(uploadPhoto)) };
}
