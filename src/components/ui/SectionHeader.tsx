import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/theme/tokens';

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  onSeeAll?: () => void;
  /** Other content at the end of the row. */
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  subtitle,
  onSeeAll,
  trailing,
}: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="label" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {onSeeAll && (
        <TextLink
          label={t('actions.seeAll')}
          aria-label={t('seeAllOf', { title })}
          onPress={onSeeAll}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  // The touch target overflows the row, so that a header has the same height with or without it.
  link: { marginVertical: -10 },
});
