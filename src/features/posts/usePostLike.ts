import { useTranslation } from 'react-i18next';

import type { PostCard } from '@/api/generated/types.gen';
import { useLikeToggle, type LikeToggle } from '@/features/likes/useLikeToggle';

export function usePostLike(post: PostCard): LikeToggle {
  const { t } = useTranslation('posts');
  const name = t('postBy', { nickname: post.author.nickname });
  return useLikeToggle({ type: 'post', target: post, name });
}
