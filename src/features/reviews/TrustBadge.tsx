import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrustProfile } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { openReviews } from '@/features/reviews/openReviews';
import { joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

interface TrustBadgeProps {
  user: Pick<TrustProfile, 'id' | 'trustScore' | 'tradeCount'>;
}

/** A member's score and trade count, as a button that opens their reviews. */
export function TrustBadge({ user }: TrustBadgeProps): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  return (
    <Pressable
      accessibilityHint={t('trust.openReviews')}
      onPress={() => openReviews(user.id)}
      style={styles.touchTarget}
    >
      <View style={styles.badge}>
        <Icon icon={Star} size={13} tone="star" isFilled />
        <Text variant="captionStrong">
          {joinDetails(
            user.trustScore?.toFixed(1) ?? t('trust.new'),
            t('trust.tradeCount', { count: user.tradeCount }),
          )}
        </Text>
        <Icon icon={ChevronRight} size={13} tone="secondary" />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The touch target overflows the badge, so that it adds no height to the layout.
  touchTarget: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));
