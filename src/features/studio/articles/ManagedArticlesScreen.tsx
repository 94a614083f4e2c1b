import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArticleStatus } from '@/api/generated/types.gen';
import { Screen } from '@/components/ui/Screen';
import { ManagedArticleRow } from '@/features/studio/articles/ManagedArticleRow';
import { NoArticlesView } from '@/features/studio/articles/NoArticlesView';
import { useManagedArticleList } from '@/features/studio/articles/queries';
import { FilteredList } from '@/features/studio/shared/FilteredList';
import { NewButton } from '@/features/studio/shared/NewButton';

const STATUSES: ArticleStatus[] = ['published', 'scheduled', 'draft'];

function openNewArticle(): void {
  router.push('/studio/articles/new');
}

export function ManagedArticlesScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles' });
  const [status, setStatus] = useState<ArticleStatus>();
  const articles = useManagedArticleList(status);
  return (
    <Screen title={t('title')} actions={<NewButton label={t('new')} onPress={openNewArticle} />}>
      <FilteredList
        filter={{
          statuses: STATUSES,
          getLabel: (value) => t(`statuses.${value}`),
          value: status,
          onChange: setStatus,
        }}
        list={articles}
        renderItem={(article) => <ManagedArticleRow article={article} />}
        empty={<NoArticlesView action={{ label: t('write'), onPress: openNewArticle }} />}
      />
    </Screen>
  );
}
