import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Collab } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { ArticleRow } from '@/features/articles/ArticleRow';
import { useArticleList } from '@/features/articles/queries';
import { spacing } from '@/theme/tokens';

/** The articles that link or embed a collab. */
export function CollabArticlesSection({ collab }: { collab: Collab }): ReactElement | null {
  const { t } = useTranslation('articles');
  const { items, query, loadNextPage } = useArticleList(collab.id);
  if (items.length === 0) return null;
  return (
    <Section title={t('featuredIn')}>
      <View style={styles.rows}>
        {items.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </View>
      {query.hasNextPage && (
        <Button label={t('showMore')} variant="secondary" size="small" onPress={loadNextPage} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
