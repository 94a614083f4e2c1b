import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Tabs } from '@/components/ui/Tabs';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { EntryList } from '@/features/events/entries/EntryList';
import { WinBanner } from '@/features/events/entries/WinBanner';
import { useMarketLinks } from '@/features/market/useMarketLinks';
import { HiddenBanner } from '@/features/moderation/HiddenBanner';
import { LikedList } from '@/features/profile/LikedList';
import { MyPageActions } from '@/features/profile/MyPageActions';
import { ProfileListings, ProfilePosts } from '@/features/profile/ProfileContent';
import { ProfileHeader } from '@/features/profile/ProfileHeader';
import { useProfileQuery } from '@/features/profile/queries';

const TAB_NAMES = ['posts', 'liked', 'listings', 'entries'] as const;

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const { data: profile } = useProfileQuery(user.id);
  const marketLinks = useMarketLinks();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('posts');

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('edit.title')}
      variant="secondary"
      size="small"
      onPress={() => router.push('/settings/profile')}
    />
  );
  const header = (
    <ProfileHeader profile={profile ?? user} action={editButton}>
      {profile?.isHidden && <HiddenBanner targetType="user" targetId={user.id} />}
      <WinBanner />
      <Tabs
        options={TAB_NAMES.map((value) => ({ value, label: t(`myTabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'listings' && (
        <ChipRow isScrollable>
          {marketLinks.map(({ label, icon, onPress }) => (
            <Chip key={label} role="link" label={label} icon={icon} onPress={onPress} />
          ))}
        </ChipRow>
      )}
    </ProfileHeader>
  );

  return (
    <TabScreen title={t('title')} actions={<MyPageActions />}>
      {tabName === 'posts' && <ProfilePosts userId={user.id} header={header} />}
      {tabName === 'liked' && <LikedList userId={user.id} header={header} />}
      {tabName === 'listings' && <ProfileListings userId={user.id} header={header} />}
      {tabName === 'entries' && <EntryList header={header} />}
    </TabScreen>
  );
}
