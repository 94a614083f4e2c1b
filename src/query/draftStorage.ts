import type { UserStorage } from '@/query/userStorage';
import type { PhotoFileStore } from '@/services/types';

const DRAFT_KEY_PREFIX = 'draft:';

/** The storage key of a form's saved values. */
export function getDraftKey(draftName: string): string {
  return DRAFT_KEY_PREFIX + draftName;
}

/** The storage key of the upload result of the draft photo `fileName`. */
export function getUploadKey(fileName: string): string {
  return `upload:${fileName}`;
}

/** Deletes the draft photos that no saved draft references. Call it while no form is open. */
export async function deleteUnreferencedPhotos(
  storage: UserStorage,
  photoFiles: PhotoFileStore,
): Promise<void> {
  const drafts = storage
    .listKeys()
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .map((key) => storage.getItem(key));
  for (const fileName of await photoFiles.listFileNames()) {
    if (drafts.some((json) => json?.includes(fileName))) continue;
    storage.removeItem(getUploadKey(fileName));
    await photoFiles.deleteFile(fileName);
  }
}
