import { uploadArtwork, type User } from '../../dev/stack/users';

/** Uploads the image that takes the least time to process, and returns its URL. */
export function uploadSmallPhoto(user: User): Promise<string> {
  return uploadArtwork(user, 'logos/jogak.webp');
}
