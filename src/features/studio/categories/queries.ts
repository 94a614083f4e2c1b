import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createCategoryMutation,
  deleteCategoryMutation,
  listCategoriesQueryKey,
  reorderCategoriesMutation,
  updateCategoryMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type {
  Category,
  CreateCategoryData,
  DeleteCategoryData,
  ReorderCategoriesData,
  UpdateCategoryData,
} from '@/api/generated/types.gen';
import type { WriteEffects } from '@/query/queryClient';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

function useCategoryEffects(): WriteEffects {
  const { t } = useTranslation('studio');
  return { invalidates: [listCategoriesQueryKey()], successMessage: t('saved') };
}

export function useCreateCategoryMutation(): WriteMutation<Category, Options<CreateCategoryData>> {
  return useWriteMutation({
    ...createCategoryMutation(),
    ...useCategoryEffects(),
    showsError: false,
  });
}

export function useUpdateCategoryMutation(): WriteMutation<Category, Options<UpdateCategoryData>> {
  return useWriteMutation({
    ...updateCategoryMutation(),
    ...useCategoryEffects(),
    showsError: false,
  });
}

export function useDeleteCategoryMutation(): WriteMutation<unknown, Options<DeleteCategoryData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...deleteCategoryMutation(),
    invalidates: [listCategoriesQueryKey()],
    successMessage: t('categories.deleted'),
  });
}

export function useReorderCategoriesMutation(): WriteMutation<
  unknown,
  Options<ReorderCategoriesData>
> {
  const { t } = useTranslation('studio');
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...reorderCategoriesMutation(),
    // Awaiting the refetch keeps the old order from reappearing, and reloads an outdated list.
    onSettled: () => queryClient.invalidateQueries({ queryKey: listCategoriesQueryKey() }),
    successMessage: t('saved'),
    showsError: false,
  });
}
