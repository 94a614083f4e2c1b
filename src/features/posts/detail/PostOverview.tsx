import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { CollabRow } from '@/features/collabs/CollabRow';
import { FollowButton } from '@/features/follows/FollowButton';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { DEFAULT_FRAME_RATIO } from '@/features/posts/frameRatio';
import { PostAuthorRow } from '@/features/posts/PostAuthorRow';
import { PostPhotos } from '@/features/posts/PostPhotos';
import { PostReactions } from '@/features/posts/PostReactions';
import { spacing } from '@/theme/tokens';

interface PostOverviewProps {
  post: Post;
  onCommentsPress: () => void;
}

export function PostOverview({ post, onCommentsPress }: PostOverviewProps): ReactElement {
  const { t } = useTranslation('posts');
  const { author, caption, taggedCollabs } = post;
  const isAuthor = useCurrentUser().id === author.id;
  return (
    <>
      <View>
        {post.hidden && <HiddenBanner targetType="post" targetId={post.id} />}
        <PostAuthorRow
          post={post}
          action={!isAuthor && <FollowButton type="user" target={author} name={author.nickname} />}
        />
        <View style={styles.fullWidth}>
          <PostPhotos post={post} />
        </View>
        <PostReactions post={post} onCommentsPress={onCommentsPress} />
        {caption !== '' && <Text selectable>{caption}</Text>}
      </View>
      {taggedCollabs.length > 0 && (
        <Section title={t('taggedCollabs')}>
          <ListGroup>
            {taggedCollabs.map((collab) => (
              <CollabRow key={collab.id} collab={collab} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function PostOverviewSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <View>
        <SkeletonRows rowCount={1} />
        <View style={styles.fullWidth}>
          <Skeleton aspectRatio={DEFAULT_FRAME_RATIO} radius={0} />
        </View>
      </View>
      <Skeleton width="30%" height={24} />
      <Skeleton width="80%" />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
  skeleton: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
