import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '@/api/generated/types.gen';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useThreadList } from '@/features/chat/queries';
import { ThreadRow } from '@/features/chat/ThreadRow';
import { spacing } from '@/theme/tokens';

const PREVIEW_COUNT = 3;

/** The latest threads on `listing`, for its seller. */
export function ListingThreadsSection({ listing }: { listing: Listing }): ReactElement | null {
  return useCurrentUser().id === listing.sellerId ? <LatestThreads listingId={listing.id} /> : null;
}

function LatestThreads({ listingId }: { listingId: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const { items } = useThreadList({ listingId });
  const openList = (): void => router.push(`/threads?listingId=${listingId}`);
  if (items.length === 0) return null;
  return (
    <Section
      title={t('listingChats')}
      onSeeAll={items.length > PREVIEW_COUNT ? openList : undefined}
    >
      <View style={styles.rows}>
        {items.slice(0, PREVIEW_COUNT).map((thread) => (
          <ThreadRow key={thread.id} thread={thread} showsListing={false} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.md },
});
