import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Image, ReportedContent } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { getAspectRatio, Photo } from '@/components/ui/Photo';
import { showPhotoViewer } from '@/components/ui/PhotoViewer';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useImageHeaders } from '@/features/chat/thread/useImageHeaders';
import { Stars } from '@/features/reviews/Stars';
import { useFormat } from '@/i18n/useFormat';
import { radii, spacing } from '@/theme/tokens';

const PHOTO_HEIGHT = 176;

interface ContentCardProps {
  content: ReportedContent;
  hasPrivateImages: boolean;
}

export function ContentCard({ content, hasPrivateImages }: ContentCardProps): ReactElement {
  const { formatWon } = useFormat();
  const { title, text, priceKrw, rating, images } = content;
  const hasText = title !== null || text !== null || rating !== null;
  return (
    <Card>
      {images.length > 0 && <ContentPhotos photos={images} isPrivate={hasPrivateImages} />}
      {hasText && (
        <View style={styles.texts}>
          {title !== null && (
            <Text variant="heading" selectable>
              {title}
            </Text>
          )}
          {priceKrw !== null && <Text variant="numeric">{formatWon(priceKrw)}</Text>}
          {rating !== null && <Stars rating={rating} />}
          {text !== null && <Text selectable>{text}</Text>}
        </View>
      )}
    </Card>
  );
}

function ContentPhotos({
  photos,
  isPrivate,
}: {
  photos: Image[];
  isPrivate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const privateHeaders = useImageHeaders();
  const headers = isPrivate ? privateHeaders : undefined;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.photos}
    >
      {photos.map((photo, index) => (
        <Pressable
          key={index}
          aria-label={t('photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => showPhotoViewer({ photos, initialIndex: index, headers })}
        >
          <Photo
            photo={photo}
            headers={headers}
            style={[styles.photo, { width: PHOTO_HEIGHT * getAspectRatio(photo) }]}
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  // The photos scroll across the card's padding.
  rail: { marginHorizontal: -spacing.md },
  photos: { gap: spacing.sm, paddingHorizontal: spacing.md },
  photo: { height: PHOTO_HEIGHT, minWidth: 96, maxWidth: 256, borderRadius: radii.thumbnail },
});
