import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/components/useFormat';

interface PostAuthorRowProps {
  post: PostCard;
  action: ReactNode;
}

export function PostAuthorRow({ post, action }: PostAuthorRowProps): ReactElement {
  const { t } = useTranslation('posts');
  const time = useFormat().formatRelativeTime(post.createdAt);
  const { id, nickname, avatar } = post.author;
  return (
    <ListRow
      role="link"
      title={nickname}
      subtitle={post.editedAt ? t('editedTime', { time }) : time}
      leading={<Avatar photo={avatar} name={nickname} size={40} />}
      action={action}
      onPress={() => router.push(`/users/${id}`)}
    />
  );
}
