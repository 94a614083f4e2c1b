import { router, useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Winner } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useWinnerList } from '@/features/events/queries';
import { spacing } from '@/theme/tokens';

const GROUPS = ['drawn', 'promoted'] as const;

export function WinnersScreen(): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'winners' });
  const { id, group } = useLocalSearchParams<{ id: string; group?: string }>();
  const isPromotion = group === 'promoted';
  const list = useWinnerList(id, isPromotion);
  return (
    <Screen title={t('title')}>
      <PaginatedList
        list={list}
        header={
          <View style={styles.tabs}>
            <Tabs
              options={GROUPS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={isPromotion ? 'promoted' : 'drawn'}
              onChange={(value) => router.setParams({ group: value })}
            />
          </View>
        }
        getKey={(winner: Winner) => String(winner.rank)}
        renderItem={(winner) => <WinnerRow winner={winner} />}
        empty={
          <StateView
            kind="empty"
            icon={Trophy}
            title={t(isPromotion ? 'noPromotions' : 'none')}
            message={t(isPromotion ? 'noPromotionsMessage' : 'noneMessage')}
          />
        }
      />
    </Screen>
  );
}

function WinnerRow({ winner }: { winner: Winner }): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'winners' });
  const user = useCurrentUser();
  const name = winner.nickname ?? t('anonymous');
  return (
    <ListRow
      title={name}
      subtitle={t('rank', { rank: winner.rank })}
      leading={<Avatar photo={winner.avatar} name={name} />}
      trailing={
        <>
          {winner.userId === user.id && <Badge label={t('you')} tone="solid" />}
          {winner.isForfeited && <Badge label={t('forfeited')} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm },
});
