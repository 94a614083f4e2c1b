import type { Image } from '@/api/generated/types.gen';

/** A photo picked on this device, kept in the `photoFiles` service. */
export interface DraftPhoto {
  fileName: string;
}

/** A photo in a form: newly picked, or an image that the edited record already has. */
export type FormPhoto = DraftPhoto | Image;

export function isDraftPhoto(photo: FormPhoto): photo is DraftPhoto {
  return 'fileName' in photo;
}

export function getPhotoKey(photo: FormPhoto): string {
  return isDraftPhoto(photo) ? photo.fileName : photo.url;
}
