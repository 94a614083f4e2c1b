import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Tabs } from '@/components/ui/Tabs';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { FollowButton } from '@/features/follows/FollowButton';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { ProfileListings, ProfilePosts } from '@/features/profile/ProfileContent';
import { ProfileHeader, ProfileSkeleton } from '@/features/profile/ProfileHeader';
import { ProfileMenuButton } from '@/features/profile/ProfileMenuButton';
import { useProfileQuery } from '@/features/profile/queries';
import { ReviewList } from '@/features/reviews/ReviewList';

const TAB_NAMES = ['posts', 'listings', 'reviews'] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfileQuery(id);
  const skeleton = (
    <Screen title={t('profileTitle')}>
      <ProfileSkeleton />
    </Screen>
  );
  return (
    <QueryScreen query={query} title={t('profileTitle')} skeleton={skeleton}>
      {(profile) => <ProfileView profile={profile} />}
    </QueryScreen>
  );
}

function ProfileView({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const isCurrentUser = useCurrentUser().id === profile.id;
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('posts');

  const header = (
    <ProfileHeader profile={profile}>
      {profile.isHidden && <HiddenBanner targetType="user" targetId={profile.id} />}
      {isCurrentUser ? (
        <Button
          label={t('edit.title')}
          variant="secondary"
          onPress={() => router.push('/settings/profile')}
        />
      ) : (
        <FollowButton type="user" target={profile} name={profile.nickname} size="regular" />
      )}
      <Tabs
        options={TAB_NAMES.map((value) => ({ value, label: t(value) }))}
        value={tabName}
        onChange={setTabName}
      />
    </ProfileHeader>
  );

  return (
    <Screen title={t('profileTitle')} actions={<ProfileMenuButton profile={profile} />}>
      {tabName === 'posts' && <ProfilePosts userId={profile.id} header={header} />}
      {tabName === 'listings' && <ProfileListings userId={profile.id} header={header} />}
      {tabName === 'reviews' && <ReviewList userId={profile.id} header={header} />}
    </Screen>
  );
}
