import { buildImage } from '../../builders/image';
import type { Handlers } from '../server';

/** The fake `photoFiles` service sends the URI of the picked photo as the file's content. */
export function readUploadedUri(request: { body: unknown }) {
  return String((request.body as FormData).get('file'));
}

export const handlers: Handlers = {
  uploadImage: (request) => buildImage({ url: `http://media.test/${readUploadedUri(request)}` }),
};
