import { router } from 'expo-router';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { ListingGrid } from '@/features/market/ListingGrid';
import { useUserListingList } from '@/features/market/queries';
import { PostCoverGrid } from '@/features/posts/PostGrid';
import { useUserPostList } from '@/features/posts/queries';
import { useProfileRefresh } from '@/features/profile/queries';

const EMPTY_ICONS = { posts: Shirt, listings: ShoppingBag };

interface ProfileContentProps {
  userId: string;
  header: ReactNode;
}

export function ProfilePosts({ userId, header }: ProfileContentProps): ReactElement {
  const list = useProfileRefresh(userId, useUserPostList(userId));
  return (
    <PostCoverGrid list={list} header={header} empty={<EmptyView type="posts" userId={userId} />} />
  );
}

export function ProfileListings({ userId, header }: ProfileContentProps): ReactElement {
  const list = useProfileRefresh(userId, useUserListingList(userId));
  return (
    <ListingGrid
      list={list}
      header={header}
      empty={<EmptyView type="listings" userId={userId} />}
    />
  );
}

interface EmptyViewProps {
  type: keyof typeof EMPTY_ICONS;
  userId: string;
}

/** Invites the profile's owner to create the first item. */
function EmptyView({ type, userId }: EmptyViewProps): ReactElement {
  const { t } = useTranslation('profile');
  const isCurrentUser = useCurrentUser().id === userId;
  const action = {
    label: t(`empty.${type}.action`),
    onPress: (): void => router.push(`/${type}/new`),
  };
  return (
    <StateView
      kind="empty"
      icon={EMPTY_ICONS[type]}
      title={t(`empty.${type}.title`)}
      message={t(`empty.${type}.${isCurrentUser ? 'ownMessage' : 'message'}`)}
      action={isCurrentUser ? action : undefined}
      isCompact
    />
  );
}
