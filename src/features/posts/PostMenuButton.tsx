import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { MenuButton } from '@/components/ui/MenuButton';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { useReportActions } from '@/features/moderation/useReportActions';
import { useDeletePostMutation } from '@/features/posts/queries';
import { useIsOnline } from '@/query/online';
import { useServices } from '@/services/ServicesContext';

interface PostMenuProps {
  post: PostCard;
  /** Called after the post is deleted or its author is blocked. */
  onRemoved?: () => void;
}

function useAuthorActions({ post, onRemoved }: PostMenuProps): MenuAction[] {
  const { t } = useTranslation(['posts', 'common']);
  const disabled = !useIsOnline();
  const deletion = useDeletePostMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id: post.id } }, { onSuccess: onRemoved });
  }

  return [
    {
      label: t('menu.edit'),
      icon: Pencil,
      disabled,
      onPress: () => router.push(`/posts/${post.id}/edit`),
    },
    {
      label: t('menu.delete'),
      icon: Trash,
      disabled,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}

export function PostMenuButton({ post, onRemoved }: PostMenuProps): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const services = useServices();
  const isAuthor = useCurrentUser().id === post.authorId;
  const authorActions = useAuthorActions({ post, onRemoved });
  const reportActions = useReportActions({
    targetType: 'post',
    targetId: post.id,
    ownerId: post.authorId,
  });
  const blockActions = useBlockActions(post.author, onRemoved);
  const title = t('postBy', { nickname: post.author.nickname });
  const shareAction: MenuAction = {
    label: t('common:actions.share'),
    icon: Share,
    disabled: post.hidden,
    onPress: () => services.shareLink({ title, url: post.shareUrl }),
  };
  const actions = [shareAction, ...(isAuthor ? authorActions : reportActions), ...blockActions];

  return <MenuButton label={t('menu.open')} actions={actions} />;
}
