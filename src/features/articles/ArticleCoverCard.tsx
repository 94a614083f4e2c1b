import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ArticleSummary } from '@/api/generated/types.gen';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { useDateline } from '@/features/articles/useDateline';
import { radii, spacing } from '@/theme/tokens';

/** The first article of a list, above its ArticleRows. */
export function ArticleCoverCard({ article }: { article: ArticleSummary }): ReactElement {
  const dateline = useDateline(article);
  return (
    <Pressable role="link" onPress={() => router.push(`/articles/${article.id}`)}>
      <Photo photo={article.cover} style={styles.cover}>
        <Scrim>
          <Text variant="overline" tone="onPhoto">
            {dateline}
          </Text>
          <Text variant="title" tone="onPhoto" numberOfLines={3}>
            {article.title}
          </Text>
          {!!article.subtitle && (
            <Text variant="label" tone="onPhoto" numberOfLines={2}>
              {article.subtitle}
            </Text>
          )}
        </Scrim>
      </Photo>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1, marginBottom: spacing.sm, borderRadius: radii.hero },
});
