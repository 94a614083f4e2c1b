import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { FollowableBrandRow } from '@/features/brands/BrandRow';
import { useFollowedBrandList } from '@/features/brands/queries';
import { UserRow } from '@/features/follows/UserRow';
import { useFollowedUserList, useFollowerList, useProfileQuery } from '@/features/profile/queries';

const TABS = [
  { name: 'followers', List: FollowerList, emptyActionPath: '/posts/new' },
  { name: 'following', List: FollowedUserList, emptyActionPath: '/discover?filter=member' },
  { name: 'brands', List: FollowedBrandList, emptyActionPath: '/discover' },
] as const;

interface FollowListProps {
  userId: string;
  empty: ReactElement;
}

/** A member's followers, and the members and brands that they follow. */
export function FollowsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const { data: profile } = useProfileQuery(id);
  const isCurrentUser = useCurrentUser().id === id;
  const { name, List, emptyActionPath } = TABS.find((item) => item.name === tab) ?? TABS[0];
  const invitation = isCurrentUser && {
    message: t(`empty.${name}.ownMessage`),
    action: { label: t(`empty.${name}.action`), onPress: (): void => router.push(emptyActionPath) },
  };

  return (
    <Screen title={profile?.nickname}>
      <Tabs
        options={TABS.map((item) => ({ value: item.name, label: t(`follows.${item.name}`) }))}
        value={name}
        onChange={(value) => router.setParams({ tab: value })}
        hasGutters
      />
      <List
        userId={id}
        empty={
          <StateView kind="empty" icon={Users} title={t(`empty.${name}.title`)} {...invitation} />
        }
      />
    </Screen>
  );
}

function FollowerList({ userId, empty }: FollowListProps): ReactElement {
  const list = useFollowerList(userId);
  return <PaginatedList list={list} renderItem={(user) => <UserRow user={user} />} empty={empty} />;
}

function FollowedUserList({ userId, empty }: FollowListProps): ReactElement {
  const list = useFollowedUserList(userId);
  return <PaginatedList list={list} renderItem={(user) => <UserRow user={user} />} empty={empty} />;
}

function FollowedBrandList({ userId, empty }: FollowListProps): ReactElement {
  const list = useFollowedBrandList(userId);
  return (
    <PaginatedList
      list={list}
      renderItem={(brand) => <FollowableBrandRow brand={brand} />}
      empty={empty}
    />
  );
}
