import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PostCard as PostCardData, PostTag } from '@/api/generated/types.gen';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { PostAuthorRow } from '@/features/posts/PostAuthorRow';
import { PostMenuButton } from '@/features/posts/PostMenuButton';
import { PostPhotos } from '@/features/posts/PostPhotos';
import { PostReactions } from '@/features/posts/PostReactions';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

/** The full-width card of a feed. */
export function PostCard({ post }: { post: PostCardData }): ReactElement {
  const styles = useStyles();
  const [firstTag] = post.tags;
  const openPost = (): void => router.push(`/posts/${post.id}`);
  return (
    <View>
      <PostAuthorRow
        post={post}
        action={
          <View style={styles.menu}>
            <PostMenuButton post={post} />
          </View>
        }
      />
      <PostPhotos post={post} size="thumbnail" onPhotoPress={openPost} style={styles.photos} />
      <View style={styles.footer}>
        <PostReactions post={post} onCommentsPress={openPost} />
        {firstTag && <TagLink tag={firstTag} />}
      </View>
      {post.caption !== '' && (
        <Pressable role="link" feedback="fade" onPress={openPost} style={styles.caption}>
          <Text numberOfLines={2}>{post.caption}</Text>
        </Pressable>
      )}
    </View>
  );
}

function TagLink({ tag }: { tag: PostTag }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role="link" onPress={() => router.push(`/collabs/${tag.id}`)} style={styles.tagLink}>
      <View style={styles.tag}>
        <Photo photo={tag.cover} style={styles.tagCover} />
        <Text variant="labelStrong" numberOfLines={1} style={styles.tagTitle}>
          {tag.title}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Aligns the icon, rather than its touch target, with the edge of the photo.
  menu: { marginRight: -10 },
  photos: { borderRadius: radii.card },
  caption: { paddingBottom: spacing.md },
  footer: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  tagLink: { flexShrink: 1, paddingTop: 10, paddingBottom: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  tagCover: { width: 24, height: 24, borderRadius: radii.badge },
  tagTitle: { flexShrink: 1 },
}));
