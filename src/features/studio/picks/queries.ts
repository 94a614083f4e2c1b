import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deletePicksSectionMutation,
  getManagedPicksSectionOptions,
  getPicksPreviewOptions,
  getPicksQueryKey,
  listManagedPicksSectionsOptions,
  listManagedPicksSectionsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  createPicksSection,
  reorderPicksSections,
  updatePicksSection,
  type Options,
} from '@/api/generated/sdk.gen';
import type {
  DeletePicksSectionData,
  ManagedPicksSection,
  NewPicksSection,
  Picks,
} from '@/api/generated/types.gen';
import { useRefetchOnFocus } from '@/features/studio/shared/useRefetchOnFocus';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

const LIST_WRITE_ID = 'arrange-picks';

function getPicksQueryKeys(): QueryKey[] {
  return [listManagedPicksSectionsQueryKey(), getPicksQueryKey()];
}

export function useManagedSectionsQuery(): UseQueryResult<ManagedPicksSection[]> {
  return useQuery({
    ...listManagedPicksSectionsOptions(),
    ...useRefetchOnFocus(),
    select: (page) => page.items,
  });
}

/** Not cached, so that an edit starts from the current version. */
export function useManagedSectionQuery(id: string): UseQueryResult<ManagedPicksSection> {
  return useQuery({ ...getManagedPicksSectionOptions({ path: { id } }), gcTime: 0 });
}

export function usePicksPreviewQuery(): UseQueryResult<Picks> {
  return useQuery({ ...getPicksPreviewOptions(), ...useRefetchOnFocus() });
}

interface SectionWrite {
  /** The section that was edited, or null to create one. */
  base: ManagedPicksSection | null;
  body: NewPicksSection;
}

export function useSaveSectionMutation(): WriteMutation<unknown, SectionWrite> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    mutationFn: ({ base, body }: SectionWrite) =>
      base
        ? updatePicksSection({ path: { id: base.id }, body: { ...body, version: base.version } })
        : createPicksSection({ body }),
    invalidates: getPicksQueryKeys(),
    successMessage: t('saved'),
    showsError: false,
  });
}

export function useDeleteSectionMutation(): WriteMutation<
  unknown,
  Options<DeletePicksSectionData>
> {
  const { t } = useTranslation('studio');
  return useWriteMutation({
    ...deletePicksSectionMutation(),
    invalidates: getPicksQueryKeys(),
    successMessage: t('picks.deleted'),
  });
}

/** An optimistic write to the section list. Writes run in order, and the last one refetches. */
function useListMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  applyChange: (sections: ManagedPicksSection[], variables: Variables) => ManagedPicksSection[],
): WriteMutation<unknown, Variables> {
  const queryClient = useQueryClient();
  const { queryKey } = listManagedPicksSectionsOptions();
  const mutationKey = [LIST_WRITE_ID];
  return useWriteMutation({
    mutationKey,
    mutationFn,
    scope: { id: LIST_WRITE_ID },
    invalidates: [getPicksQueryKey()],
    onMutate: async (variables) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (page) => page && { ...page, items: applyChange(page.items, variables) },
      );
    },
    onSettled: () => {
      const isLastWrite = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastWrite) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** Takes every section in the new order. */
export function useReorderSectionsMutation(): WriteMutation<unknown, ManagedPicksSection[]> {
  return useListMutation(
    (sections) => reorderPicksSections({ body: { sectionIds: sections.map(({ id }) => id) } }),
    (_, orderedSections) => orderedSections,
  );
}

export function useSectionActiveMutation(id: string): WriteMutation<unknown, boolean> {
  return useListMutation(
    (active) => updatePicksSection({ path: { id }, body: { active } }),
    (sections, active) =>
      sections.map((section) => (section.id === id ? { ...section, active } : section)),
  );
}
