import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { NextPageStatus } from '@/components/PaginatedList';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { MessageRow } from '@/features/chat/thread/MessageRow';
import { OutgoingRow } from '@/features/chat/thread/OutgoingRow';
import { buildTimeline, type TimelineEntry } from '@/features/chat/thread/timeline';
import type { ThreadMessages } from '@/features/chat/thread/useMessages';
import type { Outbox, OutgoingMessage } from '@/features/chat/thread/useOutbox';
import { spacing } from '@/theme/tokens';

/** Within this distance of the latest message, a new message scrolls into view. */
const AUTOSCROLL_DISTANCE = 160;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

type Row = TimelineEntry | OutgoingMessage;

interface MessageListProps {
  thread: Thread;
  messages: ThreadMessages;
  outbox: Outbox;
}

/** An own message keeps its key when it is acknowledged, so that the scroll anchor stays mounted. */
function getRowKey(row: Row): string {
  if (!('message' in row)) return row.clientMessageId;
  return (row.isOwn && row.message.clientMessageId) || row.message.id;
}

/** The list is inverted: offset 0 is the latest message, which therefore stays above the keyboard. */
export function MessageList({ thread, messages, outbox }: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const userId = useCurrentUser().id;
  const listRef = useRef<FlatList<Row>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const { query, loadNextPage } = messages.history;
  const timeline = buildTimeline(messages.items, userId, thread.partnerReadSequence);

  const lastSendingId = outbox.sendingIds.at(-1);
  useEffect(() => {
    if (lastSendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastSendingId]);

  return (
    <View style={styles.container}>
      <FlatList<Row>
        ref={listRef}
        testID="message-list"
        inverted
        data={[...outbox.items, ...timeline]}
        keyExtractor={getRowKey}
        renderItem={({ item }) =>
          'message' in item ? (
            <MessageRow thread={thread} {...item} />
          ) : (
            <OutgoingRow message={item} outbox={outbox} />
          )
        }
        initialNumToRender={20}
        ListFooterComponent={
          query.hasNextPage ? (
            <NextPageStatus hasFailed={query.isError && !query.isFetching} onRetry={loadNextPage} />
          ) : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label={t('message.scrollToLatest')}
          variant="onPhoto"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Inverted, `flex-end` starts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  scrollButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
