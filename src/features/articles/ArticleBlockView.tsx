import { router } from 'expo-router';
import Quote from 'lucide-react-native/icons/quote';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ArticleBlock, CollabSummary, Image } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { getAspectRatio, Photo } from '@/components/ui/Photo';
import { showPhotoViewer } from '@/components/ui/PhotoViewer';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { formatPartnerNames, useReleaseLabel } from '@/features/collabs/labels';
import { useFormat } from '@/components/useFormat';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

/** A taller image is cropped to this ratio, so that it fits on one screen. */
const MIN_IMAGE_ASPECT_RATIO = 2 / 3;

/** One block of an article's body. Its parent must have gutter padding. */
export function ArticleBlockView({ block }: { block: ArticleBlock }): ReactElement | null {
  const styles = useStyles();
  switch (block.type) {
    case 'heading':
      return (
        <Text role="heading" variant="title" style={styles.heading}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return (
        <Text variant="prose" selectable>
          {block.text}
        </Text>
      );
    case 'image':
      return <ImageBlock image={block.image} caption={block.caption} />;
    case 'quote':
      return <QuoteBlock text={block.text} attribution={block.attribution} />;
    case 'tip':
      return <TipBlock text={block.text} />;
    case 'collab':
      return block.collab && <CollabBlock collab={block.collab} />;
  }
}

function ImageBlock({ image, caption }: { image: Image; caption: string }): ReactElement {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  const aspectRatio = Math.max(getAspectRatio(image), MIN_IMAGE_ASPECT_RATIO);
  return (
    <View style={styles.figure}>
      <Pressable
        aria-label={t('enlargePhoto')}
        feedback="fade"
        onPress={() => showPhotoViewer({ photos: [image], initialIndex: 0 })}
        style={styles.fullBleed}
      >
        <Photo photo={image} size="full" style={{ aspectRatio }} />
      </Pressable>
      {!!caption && (
        <Text variant="label" tone="secondary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

function QuoteBlock({ text, attribution }: { text: string; attribution: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Icon icon={Quote} size={24} tone="accent" />
      <Text variant="quote" align="center" selectable>
        {text}
      </Text>
      {!!attribution && (
        <Text variant="overline" tone="secondary" align="center">
          {attribution}
        </Text>
      )}
    </View>
  );
}

function TipBlock({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  return (
    <Card variant="accent" style={styles.tip}>
      <View style={styles.tipLabel}>
        <Icon icon={Shirt} size={16} tone="accent" />
        <Text variant="overline" tone="accent">
          {t('stylingTip')}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function CollabBlock({ collab }: { collab: CollabSummary }): ReactElement {
  const { formatWon } = useFormat();
  const styles = useStyles();
  const releaseLabel = useReleaseLabel(collab.releaseAt);
  return (
    <Card onPress={() => router.push(`/collabs/${collab.id}`)} style={styles.collab}>
      <Thumbnail photo={collab.images[0]} size={88} />
      <View style={styles.collabLabels}>
        <Text variant="caption" tone="secondary">
          {formatPartnerNames(collab)}
        </Text>
        <Text variant="bodyStrong">{collab.title}</Text>
        {collab.priceKrw !== null && <Text variant="numeric">{formatWon(collab.priceKrw)}</Text>}
        <Text variant="caption" tone="secondary">
          {releaseLabel}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { marginTop: spacing.lg, marginBottom: -spacing.md },
  figure: { gap: spacing.md, marginVertical: spacing.xs },
  fullBleed: { marginHorizontal: -spacing.gutter },
  caption: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: colors.accent },
  quote: {
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderTopWidth: 2,
    borderTopColor: colors.text,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tip: { gap: spacing.sm, padding: spacing.lg },
  tipLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  collab: { flexDirection: 'row', alignItems: 'center' },
  collabLabels: { flex: 1, gap: spacing.xxs },
}));
