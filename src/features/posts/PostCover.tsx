import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostCard } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { spacing } from '@/theme/tokens';

interface PostCoverProps {
  post: PostCard;
  aspectRatio: number;
  radius: number;
}

/** The first photo of a post, as a link to the post. */
export function PostCover({ post, aspectRatio, radius }: PostCoverProps): ReactElement {
  const { t } = useTranslation('posts');
  const [cover, ...otherPhotos] = post.photos;
  const name = t('postBy', { nickname: post.author.nickname });
  return (
    <Pressable
      role="link"
      aria-label={post.caption ? `${name}: ${post.caption}` : name}
      onPress={() => router.push(`/posts/${post.id}`)}
    >
      <Photo photo={cover} style={{ aspectRatio, borderRadius: radius }}>
        {otherPhotos.length > 0 && (
          <Badge label={`+${otherPhotos.length}`} tone="photoDark" style={styles.photoCount} />
        )}
        {post.isHidden && (
          <Badge label={t('hidden')} icon={EyeOff} tone="photoDark" style={styles.hiddenBadge} />
        )}
      </Photo>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  photoCount: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  hiddenBadge: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
});
