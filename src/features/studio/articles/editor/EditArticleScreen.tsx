import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { useArticleQuery } from '@/features/articles/queries';
import { ArticleEditor } from '@/features/studio/articles/editor/ArticleEditor';

export function EditArticleScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticleQuery(id);
  return (
    <QueryScreen query={query} title={t('articles.edit')}>
      {(article) => <ArticleEditor article={article} />}
    </QueryScreen>
  );
}
