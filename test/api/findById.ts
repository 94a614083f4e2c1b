import { HttpError } from './server';

/** Returns the item with `id`, or fails the request with a 404. */
export function findById<Item extends { id: string }>(items: Item[], id: string) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new HttpError(404, 'not_found', 'No longer available');
  return item;
}
