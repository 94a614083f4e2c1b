import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAccountQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { StatRow } from '@/components/ui/StatRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useMarketLinks } from '@/features/market/useMarketLinks';
import { ProfileSummary } from '@/features/profile/ProfileSummary';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

export function MyPageScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const marketLinks = useMarketLinks();
  const stats = [
    { label: t('trades'), value: formatNumber(user.tradeCount) },
    { label: t('followers'), value: formatNumber(user.followerCount) },
    { label: t('following'), value: formatNumber(user.followingCount) },
  ];

  return (
    <TabScreen
      title={t('title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <ScreenScroll
        gap={spacing.lg}
        onRefresh={() => queryClient.refetchQueries({ queryKey: getAccountQueryKey() })}
      >
        <ProfileSummary profile={user} />
        <StatRow stats={stats} />
        <ListGroup>
          {marketLinks.map(({ label, icon, onPress }) => (
            <ListRow key={label} title={label} icon={icon} onPress={onPress} />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow title={t('discover')} icon={Compass} onPress={() => router.push('/discover')} />
          <ListRow
            title={t('notifications')}
            icon={Bell}
            onPress={() => router.push('/notifications')}
          />
          <SignOutRow />
        </ListGroup>
      </ScreenScroll>
    </TabScreen>
  );
}
