import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostCard } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

interface PostCoverProps {
  post: PostCard;
  aspectRatio: number;
  radius: number;
}

/** The first photo of a post, as a link to the post. */
export function PostCover({ post, aspectRatio, radius }: PostCoverProps): ReactElement {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const name = t('postBy', { nickname: post.author.nickname });
  return (
    <Pressable
      role="link"
      aria-label={post.caption ? `${name}: ${post.caption}` : name}
      onPress={() => router.push(`/posts/${post.id}`)}
    >
      <Photo photo={post.photos[0]} style={{ aspectRatio, borderRadius: radius }}>
        {post.photos.length > 1 && (
          <View style={styles.multiplePhotos}>
            <Icon icon={Copy} size={13} tone="onPhoto" strokeWidth={2.5} />
          </View>
        )}
        {post.hidden && (
          <Badge label={t('hidden')} icon={EyeOff} tone="photoDark" style={styles.hiddenBadge} />
        )}
      </Photo>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  multiplePhotos: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.photoControl,
  },
  hiddenBadge: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
}));
