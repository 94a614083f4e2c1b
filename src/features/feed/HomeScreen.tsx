import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchButton } from '@/components/SearchButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { Wordmark } from '@/components/ui/Wordmark';
import { ChatsButton } from '@/features/chat/ChatsButton';
import { CollabsFeed } from '@/features/feed/CollabsFeed';
import { FollowingFeed } from '@/features/feed/FollowingFeed';
import { useLiveFeeds } from '@/features/feed/useLiveFeeds';
import { PicksButton } from '@/features/picks/PicksButton';
import { NotificationBell } from '@/features/push/NotificationBell';
import { spacing } from '@/theme/tokens';

const FEED_NAMES = ['collabs', 'following'] as const;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const [feedName, setFeedName] = useState<(typeof FEED_NAMES)[number]>('collabs');
  useLiveFeeds();
  return (
    <TabScreen
      title={<Wordmark />}
      actions={
        <>
          <SearchButton />
          <ChatsButton />
          <NotificationBell />
        </>
      }
    >
      <View style={styles.toolbar}>
        <SegmentedControl
          options={FEED_NAMES.map((value) => ({ value, label: t(value) }))}
          value={feedName}
          onChange={setFeedName}
        />
        <PicksButton />
      </View>
      {feedName === 'collabs' ? <CollabsFeed /> : <FollowingFeed />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 10,
  },
});
