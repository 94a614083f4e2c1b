import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserCard } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { FollowButton } from '@/features/follows/FollowButton';

interface UserRowProps extends Pick<ListRowProps, 'subtitle' | 'isCompact'> {
  user: UserCard;
}

/** A link to a member's profile, with a Follow button unless it is the current user's. */
export function UserRow({ user, ...rowProps }: UserRowProps): ReactElement {
  const { t } = useTranslation('follows');
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <ListRow
      title={user.nickname}
      subtitle={t('followerCount', { count: user.followerCount })}
      leading={<Avatar photo={user.avatar} name={user.nickname} />}
      action={
        isCurrentUser ? undefined : <FollowButton type="user" target={user} name={user.nickname} />
      }
      onPress={() => router.push(`/users/${user.id}`)}
      {...rowProps}
    />
  );
}
