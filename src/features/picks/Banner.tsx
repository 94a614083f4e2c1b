import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PicksItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

export const BANNER_ASPECT_RATIO = 7 / 4;

const TEXT_PROPS = {
  tone: 'onPhoto',
  numberOfLines: 2,
  maxFontSizeMultiplier: maxFontScales.compact,
} as const;

function getTargetPath({ collabId, eventId, articleId }: PicksItem): string {
  if (articleId) return `/articles/${articleId}`;
  return eventId ? `/events/${eventId}` : `/collabs/${collabId}`;
}

interface BannerProps {
  banner: PicksItem;
  /** Such as `1 / 4`. */
  positionLabel?: string;
}

export function Banner({ banner, positionLabel }: BannerProps): ReactElement {
  return (
    <Pressable role="link" onPress={() => router.push(getTargetPath(banner))}>
      <Photo photo={banner.image} style={styles.photo}>
        <Scrim>
          <Text variant="title" adjustsFontSizeToFit {...TEXT_PROPS}>
            {banner.title}
          </Text>
          {!!banner.subtitle && (
            <Text variant="label" {...TEXT_PROPS}>
              {banner.subtitle}
            </Text>
          )}
        </Scrim>
        {!!positionLabel && <Badge label={positionLabel} tone="photoDark" style={styles.badge} />}
      </Photo>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: BANNER_ASPECT_RATIO, borderRadius: radii.hero },
  badge: { margin: spacing.md },
});
