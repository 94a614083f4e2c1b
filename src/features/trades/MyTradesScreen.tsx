import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trade } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { openReviews } from '@/features/reviews/openReviews';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { useMyTradeList } from '@/features/trades/queries';
import { TradeRow } from '@/features/trades/TradeRow';

const TABS = ['all', 'buyer', 'seller'] as const;

export function MyTradesScreen(): ReactElement {
  const { t } = useTranslation('trades');
  const user = useCurrentUser();
  const [tab, setTab] = useState<(typeof TABS)[number]>('all');
  const [reviewedTrade, setReviewedTrade] = useState<Trade | null>(null);
  const list = useMyTradeList(tab === 'all' ? undefined : tab);

  return (
    <Screen
      title={t('title')}
      actions={
        <Button
          label={t('myReviews')}
          variant="secondary"
          size="small"
          onPress={() => openReviews(user.id)}
        />
      }
    >
      <Tabs
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        hasGutters
      />
      <PaginatedList
        key={tab}
        list={list}
        renderItem={(trade) => <TradeRow trade={trade} onReview={setReviewedTrade} />}
        empty={
          <StateView
            kind="empty"
            icon={Handshake}
            title={t(`empty.${tab}.title`)}
            message={t(`empty.${tab}.message`)}
            action={{
              label: t(`empty.${tab}.action`),
              onPress: () => router.navigate(tab === 'seller' ? '/listings/new' : '/market'),
            }}
          />
        }
      />
      <ReviewSheet trade={reviewedTrade} onClose={() => setReviewedTrade(null)} />
    </Screen>
  );
}
