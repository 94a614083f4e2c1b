import type { PostCard } from '@/api/generated/types.gen';
import { getAspectRatio } from '@/components/ui/Photo';

export const DEFAULT_FRAME_RATIO = 4 / 5;
const MIN_FRAME_RATIO = 3 / 4;
const MAX_FRAME_RATIO = 4 / 3;

/**
 * The aspect ratio in which a post shows its photos. It comes from the cover's stored dimensions,
 * so the layout is final before any image loads.
 */
export function getFrameRatio({ photos: [cover] }: Pick<PostCard, 'photos'>): number {
  if (!cover) return DEFAULT_FRAME_RATIO;
  return Math.min(Math.max(getAspectRatio(cover), MIN_FRAME_RATIO), MAX_FRAME_RATIO);
}
