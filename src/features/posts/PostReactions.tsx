import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '@/api/generated/types.gen';
import { CountButton } from '@/features/posts/CountButton';
import { usePostLike } from '@/features/posts/usePostLike';
import { spacing } from '@/theme/tokens';

interface PostReactionsProps {
  post: PostCard;
  onCommentsPress: () => void;
}

export function PostReactions({ post, onCommentsPress }: PostReactionsProps): ReactElement {
  const { t } = useTranslation('posts');
  const likeToggle = usePostLike(post);
  return (
    <View style={styles.row}>
      <CountButton {...likeToggle} count={post.likeCount} />
      <CountButton
        icon={MessageCircle}
        label={t('comments.title')}
        count={post.commentCount}
        onPress={onCommentsPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xs },
});
