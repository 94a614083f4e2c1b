import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CollabCard as CollabCardData } from '@/api/generated/types.gen';
import { AvatarPair } from '@/components/ui/AvatarPair';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Scrim } from '@/components/ui/Scrim';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatPartnerNames } from '@/features/collabs/labels';
import { ReleaseLine } from '@/features/collabs/ReleaseLine';
import { useCollabEventLabel } from '@/features/collabs/useCollabEventLabel';
import { LikeButton } from '@/features/likes/LikeButton';
import { radii, sizes, spacing } from '@/theme/tokens';

const CARD_ASPECT_RATIO = 4 / 5;

interface CollabCardProps {
  collab: Omit<CollabCardData, 'publishedAt'>;
  /** Omits the Like button, for a manager's preview. */
  isPreview?: boolean;
}

/** The full-width card of a feed. */
export function CollabCard({ collab, isPreview = false }: CollabCardProps): ReactElement {
  const { t } = useTranslation('collabs');
  const eventLabel = useCollabEventLabel(collab.currentEvent);
  const avatars = collab.partners.map(({ logo, name }) => ({ photo: logo, name }));
  return (
    <View>
      <Pressable role="link" onPress={() => router.push(`/collabs/${collab.id}`)}>
        <Photo photo={collab.images[0]} style={styles.photo}>
          <Scrim>
            <View style={styles.partners}>
              <AvatarPair avatars={avatars} size={22} isOnPhoto />
              <Text variant="labelStrong" tone="onPhoto" numberOfLines={2} style={styles.names}>
                {formatPartnerNames(collab)}
              </Text>
            </View>
            <Text variant="title" tone="onPhoto" numberOfLines={2}>
              {collab.title}
            </Text>
            <ReleaseLine collab={collab} isOnPhoto />
          </Scrim>
          <View style={styles.badges}>
            {collab.isLimited && <Badge label={t('limited')} tone="photoLight" />}
            {eventLabel !== null && <Badge label={eventLabel} icon={Ticket} tone="solid" />}
          </View>
        </Photo>
      </Pressable>
      {!isPreview && (
        <LikeButton
          type="collab"
          target={collab}
          name={collab.title}
          variant="onPhoto"
          style={styles.likeButton}
        />
      )}
    </View>
  );
}

export function CollabCardSkeleton(): ReactElement {
  return (
    <View>
      <Skeleton aspectRatio={CARD_ASPECT_RATIO} radius={radii.card} />
      <View style={styles.skeletonLines}>
        <Skeleton width="48%" isOnSkeleton />
        <Skeleton width="72%" height={26} isOnSkeleton />
        <Skeleton width="40%" isOnSkeleton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: CARD_ASPECT_RATIO, borderRadius: radii.card },
  skeletonLines: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    margin: spacing.md,
    marginRight: sizes.touchTarget + spacing.md,
  },
  partners: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  likeButton: { position: 'absolute', top: 10, right: 10 },
});
