import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useThreadList } from '@/features/chat/queries';
import { ThreadRow, ThreadRowSkeleton } from '@/features/chat/ThreadRow';
import { spacing } from '@/theme/tokens';

const ROLES = ['all', 'buyer', 'seller'] as const;

/** Every thread of the member, or with `?listingId=` those on one of their listings. */
export function ThreadListScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  const [role, setRole] = useState<(typeof ROLES)[number]>('all');
  const list = useThreadList({ listingId, role: role === 'all' ? undefined : role });
  const isSelling = !!listingId || role === 'seller';
  const browseAction = {
    label: t('empty.browse'),
    onPress: (): void => router.dismissTo('/market'),
  };

  return (
    <Screen title={t(listingId ? 'listingChats' : 'title')}>
      {!listingId && (
        <View style={styles.filter}>
          <ChoiceChips
            label={t('title')}
            options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
            value={role}
            onChange={setRole}
          />
        </View>
      )}
      <PaginatedList
        key={role}
        list={list}
        renderItem={(thread) => <ThreadRow thread={thread} showsListing={!listingId} />}
        skeleton={listingId ? undefined : <ThreadRowSkeleton />}
        empty={
          <StateView
            kind="empty"
            icon={MessageCircle}
            title={t('empty.title')}
            message={t(isSelling ? 'empty.seller' : 'empty.buyer')}
            action={isSelling ? undefined : browseAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
