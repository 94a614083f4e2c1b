import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Collab } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FollowableBrandRow } from '@/features/brands/BrandRow';
import { getCategoryName } from '@/features/collabs/categories';
import { ReleaseLine } from '@/features/collabs/ReleaseLine';
import { DiscountedPrice } from '@/features/picks/DiscountedPrice';
import { useLanguage } from '@/i18n/i18n';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

/** The title, release date, price and partners. */
export function CollabOverview({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation(['collabs', 'likes']);
  const language = useLanguage();
  const { title, priceKrw, discountPct } = collab;
  const discountedPrice =
    priceKrw && discountPct ? (
      <DiscountedPrice title={title} priceKrw={priceKrw} discountPct={discountPct} />
    ) : undefined;
  return (
    <View style={styles.overview}>
      <PreviewNotice collab={collab} />
      <View style={styles.heading}>
        <View style={styles.badges}>
          {collab.isLimited && <Badge label={t('limited')} tone="accent" />}
          <Badge label={getCategoryName(collab.category, language)} />
          {collab.likeCount > 0 && (
            <Text variant="label" tone="secondary" style={styles.likeCount}>
              {t('likes:count', { count: collab.likeCount })}
            </Text>
          )}
        </View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ReleaseLine collab={collab} price={discountedPrice} />
      </View>
      <Card>
        {collab.partners.map((partner) => (
          <FollowableBrandRow key={partner.id} brand={partner} isCompact />
        ))}
      </Card>
    </View>
  );
}

function PreviewNotice({
  collab: { status, publishedAt },
}: {
  collab: Collab;
}): ReactElement | null {
  const { t } = useTranslation('collabs');
  const { formatDateTime } = useFormat();
  if (status === 'published') return null;
  const date = publishedAt ? formatDateTime(publishedAt) : '';
  return <Notice tone="warning" icon={Eye} message={t(`detail.preview.${status}`, { date })} />;
}

const styles = StyleSheet.create({
  overview: { gap: 14 },
  heading: { gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginBottom: 6 },
  likeCount: { marginLeft: 'auto' },
});
