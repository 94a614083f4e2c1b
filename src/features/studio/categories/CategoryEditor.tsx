import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { Category, NewCategory } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { confirmAction } from '@/components/ui/Confirmation';
import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteCategoryMutation } from '@/features/studio/categories/queries';
import { FormListField } from '@/features/studio/shared/FormListField';
import { createListSchema, formatList } from '@/features/studio/shared/schemas';
import { useIsOnline } from '@/query/online';

const categorySchema = v.object({
  name: createTextSchema(limits.NewCategory.name),
  nameKo: createTextSchema(limits.NewCategory.nameKo),
  sizes: createListSchema(limits.NewCategory.sizes),
});

interface CategoryEditorProps {
  title: string;
  /** Omitted for a new category. */
  category?: Category;
  saveCategory: (body: NewCategory) => Promise<Category>;
}

export function CategoryEditor({
  title,
  category,
  saveCategory,
}: CategoryEditorProps): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const deletion = useDeleteCategoryMutation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    schema: categorySchema,
    defaultValues: {
      name: category?.name ?? '',
      nameKo: category?.nameKo ?? '',
      sizes: formatList(category?.sizes ?? []),
    },
    warnsBeforeDiscard: deletion.isIdle || deletion.isError,
    onSubmit: saveCategory,
    onSuccess: goBack,
  });

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('categories.delete.title'),
      message: t('categories.delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id } }, { onSuccess: goBack });
  }

  return (
    <FormScreen
      title={title}
      actions={
        category && (
          <IconButton
            icon={Trash}
            label={t('categories.delete.label')}
            tone="danger"
            disabled={!isOnline || deletion.isPending}
            onPress={() => confirmDeletion(category.id)}
          />
        )
      }
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('categories.form.name')}
        placeholder={t('categories.form.namePlaceholder')}
        maxCharacters={limits.NewCategory.name.maxLength}
      />
      <FormTextField
        control={form.control}
        name="nameKo"
        label={t('categories.form.nameKo')}
        placeholder={t('categories.form.nameKoPlaceholder')}
        maxCharacters={limits.NewCategory.nameKo.maxLength}
      />
      <FormListField
        control={form.control}
        name="sizes"
        label={t('categories.form.sizes')}
        hint={t('categories.form.sizesHint')}
        placeholder="S, M, L, XL"
        multiline
        isOptional
      />
    </FormScreen>
  );
}
