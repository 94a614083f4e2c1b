import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getArticleOptions,
  listArticlesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Article, ArticleCard } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';

export function useArticleQuery(id: string): UseQueryResult<Article> {
  return useQuery({ ...getArticleOptions({ path: { id } }), meta: { persist: true } });
}

/** Published articles, newest first: all of them, or those that feature the collab `collabId`. */
export function useArticleList(collabId?: string): CursorList<ArticleCard> {
  return useCursorList({
    ...listArticlesInfiniteOptions({ query: { collabId } }),
    meta: { persist: true },
  });
}
