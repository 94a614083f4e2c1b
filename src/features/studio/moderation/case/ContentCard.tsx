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
import { useFormat } from '@/components/useFormat';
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
  // A single photo with only a title, as in a trade, would leave half of the card empty.
  const isCompact = images.length === 1 && title !== null && text === null;
  return (
    <Card style={isCompact && styles.compactCard}>
      {images.length > 0 && (
        <ContentPhotos photos={images} isPrivate={hasPrivateImages} isCompact={isCompact} />
      )}
      {hasText && (
        <View style={[styles.texts, isCompact && styles.compactTexts]}>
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

interface ContentPhotosProps {
  photos: Image[];
  isPrivate: boolean;
  /** Renders square thumbnails without the scrolling rail. */
  isCompact: boolean;
}

function ContentPhotos({ photos, isPrivate, isCompact }: ContentPhotosProps): ReactElement {
  const { t } = useTranslation();
  const privateHeaders = useImageHeaders();
  const headers = isPrivate ? privateHeaders : undefined;
  const photoButtons = photos.map((photo, index) => (
    <Pressable
      key={index}
      aria-label={t('photoPosition', { position: index + 1, total: photos.length })}
      onPress={() => showPhotoViewer({ photos, initialIndex: index, headers })}
    >
      <Photo
        photo={photo}
        headers={headers}
        style={
          isCompact
            ? styles.thumbnail
            : [styles.photo, { width: PHOTO_HEIGHT * getAspectRatio(photo) }]
        }
      />
    </Pressable>
  ));
  if (isCompact) return <View>{photoButtons}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.photos}
    >
      {photoButtons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  compactCard: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.xs },
  compactTexts: { flex: 1 },
  thumbnail: { width: 88, height: 88, borderRadius: radii.thumbnail },
  // The photos scroll across the card's padding.
  rail: { marginHorizontal: -spacing.md },
  photos: { gap: spacing.sm, paddingHorizontal: spacing.md },
  photo: { height: PHOTO_HEIGHT, minWidth: 96, maxWidth: 256, borderRadius: radii.thumbnail },
});
