import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { CountButton } from '@/features/posts/CountButton';
import { DEFAULT_FRAME_RATIO, getFrameRatio } from '@/features/posts/frameRatio';
import { PostCover } from '@/features/posts/PostCover';
import { usePostLike } from '@/features/posts/usePostLike';
import { radii, sizes, spacing } from '@/theme/tokens';

const AVATAR_SIZE = 22;

interface PostTileProps {
  post: PostCard;
  /** Defaults to the ratio of the cover. */
  aspectRatio?: number;
}

export function PostTile({ post, aspectRatio }: PostTileProps): ReactElement {
  const likeToggle = usePostLike(post);
  const { author } = post;
  return (
    <View>
      <PostCover post={post} aspectRatio={aspectRatio ?? getFrameRatio(post)} radius={radii.card} />
      <View style={styles.footer}>
        <Pressable
          role="link"
          feedback="fade"
          onPress={() => router.push(`/users/${author.id}`)}
          style={styles.author}
        >
          <Avatar photo={author.avatar} name={author.nickname} size={AVATAR_SIZE} />
          <Text variant="labelStrong" numberOfLines={1} style={styles.nickname}>
            {author.nickname}
          </Text>
        </Pressable>
        <CountButton {...likeToggle} count={post.likeCount} size="small" />
      </View>
    </View>
  );
}

export function PostTileSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton aspectRatio={DEFAULT_FRAME_RATIO} radius={radii.card} />
      <Skeleton width="60%" height={AVATAR_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the empty part of the touch targets.
  footer: { flexDirection: 'row', gap: spacing.xs, marginTop: -3, marginBottom: -9 },
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  nickname: { flexShrink: 1 },
  skeleton: { gap: spacing.sm },
});
