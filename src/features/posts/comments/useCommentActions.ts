import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { Comment } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { goBack } from '@/components/ui/goBack';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { useReportActions } from '@/features/moderation/useReportActions';
import { useDeleteCommentMutation } from '@/features/posts/comments/queries';
import { useIsOnline } from '@/query/online';

/** The menu of a comment. Its author and the post's author can delete it. */
export function useCommentActions(comment: Comment, postAuthorId: string): MenuAction[] {
  const { t } = useTranslation(['posts', 'common']);
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const deletion = useDeleteCommentMutation(comment.postId);
  const reportActions = useReportActions({
    targetType: 'comment',
    targetId: comment.id,
    ownerId: comment.authorId,
  });
  const isByPostAuthor = comment.authorId === postAuthorId;
  const blockActions = useBlockActions(comment.author, isByPostAuthor ? goBack : undefined);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('comments.deletion.title'),
      message: t('comments.deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id: comment.id } });
  }

  const actions: MenuAction[] = [
    {
      label: t('comments.viewProfile'),
      icon: UserRound,
      onPress: () => router.push(`/users/${comment.authorId}`),
    },
    ...reportActions,
    ...blockActions,
  ];
  if (user.id === comment.authorId || user.id === postAuthorId) {
    actions.push({
      label: t('comments.delete'),
      icon: Trash,
      isDestructive: true,
      disabled: !isOnline,
      onPress: confirmDeletion,
    });
  }
  return actions;
}
