import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useThreadLabels } from '@/features/chat/labels';
import { cacheThread } from '@/features/chat/queries';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { AVATAR_RADIUS_RATIO, radii, spacing } from '@/theme/tokens';

const THUMBNAIL_SIZE = 56;
const CORNER_AVATAR_SIZE = 28;

interface ThreadRowProps {
  thread: Thread;
  /** False in a list of one listing's threads. */
  showsListing?: boolean;
}

export function ThreadRow({ thread, showsListing = true }: ThreadRowProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { partnerName } = useThreadLabels(thread);
  const preview = usePreview(thread);
  const time = useFormat().formatRelativeTime(thread.lastMessageAt);
  const { listing, partner, unreadCount } = thread;
  const listingLine = useListingLine(thread);
  const label = [partnerName, listing?.title ?? listingLine, preview, time].join(', ');

  function openThread(): void {
    cacheThread(queryClient, thread);
    router.navigate(`/threads/${thread.id}`);
  }

  return (
    <Pressable
      aria-label={
        unreadCount > 0 ? t('common:labelWithUnread', { label, count: unreadCount }) : label
      }
      feedback="fade"
      onPress={openThread}
      style={styles.row}
    >
      {showsListing ? (
        <View style={styles.pictures}>
          <Thumbnail photo={listing?.photos[0]} size={THUMBNAIL_SIZE} />
          <View style={styles.cornerAvatar}>
            <Avatar photo={partner?.avatar} name={partnerName} size={CORNER_AVATAR_SIZE} />
          </View>
        </View>
      ) : (
        <Avatar photo={partner?.avatar} name={partnerName} />
      )}
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {partnerName}
          </Text>
          <Text variant="caption" tone="secondary">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            tone={unreadCount > 0 ? 'default' : 'secondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        {showsListing && (
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.listing}>
            {listingLine}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function ThreadRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.pictures}>
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.thumbnail} />
      </View>
      <View style={styles.skeletonTexts}>
        <Skeleton width="36%" />
        <Skeleton width="80%" />
        <Skeleton width="56%" height={12} />
      </View>
    </View>
  );
}

function useListingLine({ listing, isListingAvailable }: Thread): string {
  const { t } = useTranslation(['chat', 'market']);
  const { formatWon } = useFormat();
  if (!listing) return t('listingInvisible');
  const { status, priceKrw, title } = listing;
  const state = status === 'active' ? formatWon(priceKrw) : t(`market:status.${status}`);
  return joinDetails(isListingAvailable ? state : t('listingUnavailable'), title);
}

function usePreview(thread: Thread): string {
  const { t } = useTranslation('chat');
  const { partnerName, formatMessage } = useThreadLabels(thread);
  const userId = useCurrentUser().id;
  const { lastMessage } = thread;
  if (!lastMessage) return t('intro.title', { nickname: partnerName });
  const text = formatMessage(lastMessage).replace(/\s+/g, ' ');
  if (lastMessage.senderId === userId) return t('message.ownText', { text });
  // Flagged text is read only beside its safety notice.
  return lastMessage.safetyNotice ? t('message.flagged') : text;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  pictures: { paddingRight: spacing.sm, paddingBottom: spacing.sm },
  cornerAvatar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xxs,
    borderRadius: CORNER_AVATAR_SIZE * AVATAR_RADIUS_RATIO + spacing.xxs,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listing: { marginTop: spacing.xxs },
  skeletonTexts: { flex: 1, gap: spacing.sm },
}));
