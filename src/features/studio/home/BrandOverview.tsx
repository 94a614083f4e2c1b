import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StudioEventSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { StatRow } from '@/components/ui/StatRow';
import { useBrandQuery } from '@/features/brands/queries';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

const NO_VALUE = '–';

/** The manager's brand and its totals. `summary` is undefined while it loads. */
export function BrandOverview({
  summary,
}: {
  summary: StudioEventSummary | undefined;
}): ReactElement {
  const { t } = useTranslation('studio');
  const { id, name, logo } = useManagedBrand();
  const brand = useBrandQuery(id).data;
  const deliveredPercent = summary?.deliveredPercent ?? null;
  return (
    <View style={styles.overview}>
      <ListRow
        title={name}
        subtitle={t('roles.names.brand_manager')}
        leading={<Avatar photo={logo} name={name} />}
        onPress={() => router.push(`/brands/${id}`)}
        action={
          <Button
            label={t('brands.editProfile')}
            variant="outline"
            size="small"
            onPress={() => router.push('/studio/profile')}
          />
        }
        isCompact
      />
      <StatRow
        stats={[
          {
            label: t('home.stats.followers'),
            value: brand ? formatNumber(brand.followerCount) : NO_VALUE,
          },
          {
            label: t('home.stats.entries'),
            value: summary ? formatNumber(summary.entryCount) : NO_VALUE,
          },
          {
            label: t('home.stats.delivered'),
            value: deliveredPercent === null ? NO_VALUE : `${deliveredPercent}%`,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
});
