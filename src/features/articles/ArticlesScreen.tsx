import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { ArticleCoverCard } from '@/features/articles/ArticleCoverCard';
import { ArticleRow, ArticleRowSkeleton } from '@/features/articles/ArticleRow';
import { useArticleList } from '@/features/articles/queries';

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation('articles');
  const list = useArticleList();
  return (
    <Screen title={t('title')}>
      <PaginatedList
        list={list}
        getItemType={(_, index) => (index === 0 ? 'cover' : 'row')}
        renderItem={(article, index) =>
          index === 0 ? <ArticleCoverCard article={article} /> : <ArticleRow article={article} />
        }
        skeleton={<ArticleRowSkeleton />}
        empty={
          <StateView
            kind="empty"
            icon={BookOpen}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
