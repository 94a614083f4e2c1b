import type { CollabSummary } from '@/api/generated/types.gen';
import { useCategoriesQuery } from '@/features/collabs/categories';
import type { ListingFieldProps } from '@/features/listings/form/listingSchema';
import { listSizes } from '@/features/market/labels';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface Prefill {
  /** Keeps `size`, or else the current size, if the category has it. A single size is selected. */
  selectCategory: (categoryId: string, size?: string | null) => void;
  /** Also sets the category, and the title unless the user has written one. */
  selectCollab: (collab: CollabSummary | null, size?: string | null) => void;
}

export function usePrefill({ getValues, setValue }: ListingFieldProps['form']): Prefill {
  const { data: categories = [] } = useCategoriesQuery();

  function selectCategory(categoryId: string, preferredSize?: string | null): void {
    const category = categories.find(({ id }) => id === categoryId);
    const keptSize = listSizes(category ? [category] : []).find(
      (size) => size === (preferredSize ?? getValues('size')),
    );
    const size = keptSize ?? (category?.sizes.length === 1 ? category.sizes[0] : undefined);
    setValue('categoryId', categoryId, AS_USER_INPUT);
    setValue('size', size ?? '', { shouldDirty: true, shouldValidate: size !== undefined });
  }

  function selectCollab(collab: CollabSummary | null, size?: string | null): void {
    const { title, collab: previousCollab } = getValues();
    if (collab?.id !== previousCollab?.id) setValue('claimId', null, AS_USER_INPUT);
    setValue('collab', collab, { shouldDirty: true });
    if (!collab) return;
    if (title.trim() === '' || title === previousCollab?.title)
      setValue('title', collab.title, AS_USER_INPUT);
    selectCategory(collab.categoryId, size);
  }

  return { selectCategory, selectCollab };
}
