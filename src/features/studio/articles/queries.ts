import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteArticleMutation,
  getArticleOptions,
  getArticleQueryKey,
  getPicksQueryKey,
  listArticlesQueryKey,
  listManagedArticlesInfiniteOptions,
  listManagedArticlesQueryKey,
  publishArticleMutation,
  unpublishArticleMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  Article,
  ArticleStatus,
  DeleteArticleData,
  ManagedArticle,
  PublishArticleData,
  UnpublishArticleData,
} from '@/api/generated/types.gen';
import { useRefetchOnFocus } from '@/features/studio/shared/useRefetchOnFocus';
import type { WriteEffects } from '@/query/queryClient';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useManagedArticleList(status?: ArticleStatus): CursorList<ManagedArticle> {
  return useCursorList({
    ...listManagedArticlesInfiniteOptions({ query: { status } }),
    ...useRefetchOnFocus(),
  });
}

export function useManagedArticleQuery(id: string): UseQueryResult<Article> {
  return useQuery({ ...getArticleOptions({ path: { id } }), ...useRefetchOnFocus() });
}

/** The cache effects of a write that responds with the article. */
export function useArticleEffects(): WriteEffects & { onSuccess: (article: Article) => void } {
  const queryClient = useQueryClient();
  return {
    invalidates: [listManagedArticlesQueryKey(), listArticlesQueryKey(), getPicksQueryKey()],
    onSuccess: (article) =>
      queryClient.setQueryData(getArticleQueryKey({ path: { id: article.id } }), article),
  };
}

export function usePublishArticleMutation(
  effects: WriteEffects,
): WriteMutation<Article, Options<PublishArticleData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...publishArticleMutation(),
    ...useArticleEffects(),
    ...effects,
    // After a version conflict, the preview must show the version that a retry would publish.
    onError: (_, { path }) =>
      void queryClient.invalidateQueries({ queryKey: getArticleQueryKey({ path }) }),
  });
}

export function useUnpublishArticleMutation(): WriteMutation<
  Article,
  Options<UnpublishArticleData>
> {
  return useWriteMutation({ ...unpublishArticleMutation(), ...useArticleEffects() });
}

export function useDeleteArticleMutation(): WriteMutation<unknown, Options<DeleteArticleData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...deleteArticleMutation(),
    invalidates: [listManagedArticlesQueryKey()],
    successMessage: t('draftDeleted'),
  });
}
