import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventCard } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { TabScreen } from '@/components/ui/TabScreen';
import { EventRow, EventRowSkeleton } from '@/features/events/cards/EventRow';
import {
  FeaturedEventCard,
  FeaturedEventCardSkeleton,
} from '@/features/events/cards/FeaturedEventCard';
import { useEventList } from '@/features/events/queries';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

const LIST_STATES = ['open', 'upcoming', 'closed'] as const;

type ListState = (typeof LIST_STATES)[number];

export function EventsScreen(): ReactElement {
  const { t } = useTranslation('events');
  const [state, setState] = useState<ListState>('open');
  const list = useEventList({ state });
  const openList = useEventList({ state: 'open' });
  // Every page has the counts. Those of the open list stay visible while another list loads.
  const counts = (list.query.data ?? openList.query.data)?.pages[0]?.counts;
  const hasFeaturedCard = state !== 'closed';

  function formatTabLabel(tabState: ListState): string {
    const label = t(`tabs.${tabState}`);
    const count = tabState === 'closed' ? undefined : counts?.[tabState];
    return count ? `${label} ${formatNumber(count)}` : label;
  }

  function getItemType(_event: EventCard, index: number): 'featured' | 'row' {
    return index === 0 && hasFeaturedCard ? 'featured' : 'row';
  }

  return (
    <TabScreen
      title={t('title')}
      actions={
        <Button
          label={t('entries.title')}
          variant="outline"
          size="small"
          onPress={() => router.push('/entries')}
        />
      }
    >
      <Tabs
        options={LIST_STATES.map((value) => ({ value, label: formatTabLabel(value) }))}
        value={state}
        onChange={setState}
        hasGutters
      />
      <PaginatedList
        key={state}
        list={list}
        header={
          <View style={styles.listTop}>
            {hasFeaturedCard && list.query.isLoading && (
              <View style={styles.featured}>
                <FeaturedEventCardSkeleton />
              </View>
            )}
          </View>
        }
        getItemType={getItemType}
        renderItem={(event, index) =>
          getItemType(event, index) === 'featured' ? (
            <View style={styles.featured}>
              <FeaturedEventCard event={event} />
            </View>
          ) : (
            <EventRow event={event} />
          )
        }
        skeleton={<EventRowSkeleton />}
        empty={
          <StateView
            kind="empty"
            icon={Ticket}
            title={t(`empty.${state}.title`)}
            message={t(`empty.${state}.message`)}
            action={{ label: t('empty.action'), onPress: () => router.push('/discover') }}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listTop: { paddingTop: spacing.sm },
  featured: { paddingVertical: spacing.sm },
});
