import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { useCommentActions } from '@/features/posts/comments/useCommentActions';
import { useFormat } from '@/components/useFormat';
import { sizes, spacing } from '@/theme/tokens';

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
}

export function CommentRow({ comment, postAuthorId }: CommentRowProps): ReactElement {
  const { t } = useTranslation('posts');
  const { formatRelativeTime } = useFormat();
  const actions = useCommentActions(comment, postAuthorId);
  const { id, nickname, avatar } = comment.author;
  return (
    <View style={styles.row}>
      <Pressable
        role="link"
        aria-label={nickname}
        onPress={() => router.push(`/users/${id}`)}
        style={styles.avatar}
      >
        <Avatar photo={avatar} name={nickname} size={34} />
      </Pressable>
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="labelStrong">{nickname}</Text>
          {id === postAuthorId && (
            <Text variant="captionStrong" tone="accent">
              {t('comments.author')}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </View>
        <Text selectable>{comment.body}</Text>
        {comment.isHidden && <HiddenBanner targetType="comment" targetId={comment.id} />}
      </View>
      <MenuButton
        label={t('comments.options', { nickname })}
        size="small"
        tone="secondary"
        actions={actions}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, paddingTop: spacing.xxs },
  content: { flex: 1, gap: spacing.xxs, paddingBottom: spacing.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  // Aligns the icon, rather than its touch target, with the byline and the gutter.
  menuButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
