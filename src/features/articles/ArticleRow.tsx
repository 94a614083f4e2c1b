import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleSummary } from '@/api/generated/types.gen';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDateline } from '@/features/articles/useDateline';
import { radii, spacing } from '@/theme/tokens';

const COVER_SIZE = 104;

export function ArticleRow({ article }: { article: ArticleSummary }): ReactElement {
  const dateline = useDateline(article);
  return (
    <Pressable
      role="link"
      feedback="fade"
      onPress={() => router.push(`/articles/${article.id}`)}
      style={styles.row}
    >
      <Photo photo={article.cover} style={styles.cover} />
      <View style={styles.labels}>
        <Text variant="button" numberOfLines={3}>
          {article.title}
        </Text>
        {!!article.subtitle && (
          <Text variant="label" tone="secondary" numberOfLines={2}>
            {article.subtitle}
          </Text>
        )}
        <Text variant="captionStrong" tone="secondary">
          {dateline}
        </Text>
      </View>
    </Pressable>
  );
}

export function ArticleRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.card} />
      <View style={styles.labels}>
        <Skeleton width="70%" height={20} />
        <Skeleton />
        <Skeleton width="40%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.card },
  labels: { flex: 1, gap: spacing.xs },
});
