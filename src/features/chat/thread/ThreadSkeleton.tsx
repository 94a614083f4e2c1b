import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { HEADER_THUMBNAIL_SIZE } from '@/features/chat/thread/ThreadHeader';
import { radii, sizes, spacing } from '@/theme/tokens';

const BUBBLE_WIDTHS = ['58%', '44%', '70%', '52%'] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <Screen title={<Skeleton width={110} height={18} />}>
      <View style={styles.listing}>
        <Skeleton width={HEADER_THUMBNAIL_SIZE} aspectRatio={1} radius={radii.thumbnail} />
        <Skeleton width="45%" />
      </View>
      <MessagesSkeleton />
    </Screen>
  );
}

export function MessagesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.messages}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={sizes.touchTarget}
          radius={radii.pill}
          style={index % 2 === 1 && styles.ownBubble}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  listing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  messages: { gap: spacing.lg, padding: spacing.gutter },
  ownBubble: { alignSelf: 'flex-end' },
});
