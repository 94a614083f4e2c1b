import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createBrandMutation,
  getAccountQueryKey,
  getBrandOptions,
  listBrandsQueryKey,
  updateBrandMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Options } from '@/api/generated/sdk.gen';
import type { Brand, CreateBrandData, UpdateBrandData } from '@/api/generated/types.gen';
import { patchEntity } from '@/query/entities';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useCreateBrandMutation(): WriteMutation<Brand, Options<CreateBrandData>> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...createBrandMutation(),
    invalidates: [listBrandsQueryKey()],
    successMessage: t('brands.created'),
    showsError: false,
  });
}

export function useUpdateBrandMutation(): WriteMutation<Brand, Options<UpdateBrandData>> {
  const { t } = useTranslation('studio');
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...updateBrandMutation(),
    onSuccess: (brand) => patchEntity<Brand>(queryClient, brand.id, brand),
    invalidates: [listBrandsQueryKey(), getAccountQueryKey()],
    successMessage: t('saved'),
    showsError: false,
  });
}

/** Refetches on every mount, however recent the cached brand is. */
export function useCurrentBrandQuery(id: string): UseQueryResult<Brand> {
  return useQuery({ ...getBrandOptions({ path: { id } }), refetchOnMount: 'always' });
}
