import type { EventDetail } from '@/api/generated/types.gen';

export function canEditEvent({ state, hasFrozenTerms }: EventDetail): boolean {
  return !hasFrozenTerms && state !== 'closed' && state !== 'announced';
}
