import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { Category } from '@/api/generated/types.gen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryView';
import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/components/ui/goBack';
import { playHaptic } from '@/components/ui/haptics';
import { ListGroup } from '@/components/ui/ListGroup';
import { getCategoryName, useCategoriesQuery } from '@/features/collabs/categories';
import { CategoryRow } from '@/features/studio/categories/CategoryRow';
import { useReorderCategoriesMutation } from '@/features/studio/categories/queries';
import { MoveButtons } from '@/features/studio/shared/MoveButtons';
import { useLanguage } from '@/i18n/i18n';
import { moveItem } from '@/lib/moveItem';

const orderSchema = v.object({ orderedIds: v.array(v.string()) });

function getIds(categories: Category[]): string[] {
  return categories.map((category) => category.id);
}

/** `orderedIds` may be outdated: a category that another admin has added since comes first. */
function sortCategories(categories: Category[], orderedIds: string[]): Category[] {
  return [...categories].sort(
    (first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
}

export function CategoryOrderScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'categories.order' });
  const query = useCategoriesQuery();
  return (
    <QueryScreen query={query} title={t('title')}>
      {(categories) => <OrderEditor categories={categories} />}
    </QueryScreen>
  );
}

function OrderEditor({ categories }: { categories: Category[] }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'categories.order' });
  const language = useLanguage();
  const { mutateAsync: reorderCategories } = useReorderCategoriesMutation();
  const form = useAppForm({
    schema: orderSchema,
    defaultValues: { orderedIds: getIds(categories) },
    onSubmit: ({ orderedIds }) =>
      reorderCategories({ body: { categoryIds: getIds(sortCategories(categories, orderedIds)) } }),
    onSuccess: goBack,
  });
  const { value: orderedIds, onChange } = useController({
    control: form.control,
    name: 'orderedIds',
  }).field;
  const orderedCategories = sortCategories(categories, orderedIds);

  function moveCategory({ id }: Category, targetIndex: number): void {
    playHaptic('selection');
    onChange(moveItem(getIds(orderedCategories), id, targetIndex));
  }

  return (
    <FormScreen title={t('title')} footer={<SubmitButton form={form} label={t('save')} />}>
      <ListGroup hint={t('hint')}>
        {orderedCategories.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            index={index}
            action={
              <MoveButtons
                name={getCategoryName(category, language)}
                index={index}
                itemCount={categories.length}
                onMove={(targetIndex) => moveCategory(category, targetIndex)}
              />
            }
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}
