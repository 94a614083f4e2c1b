import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import { FormChips } from '@/components/form/FormChips';
import { FormPhotos } from '@/components/form/FormPhotos';
import { FormTextField } from '@/components/form/FormTextField';
import { QueryView } from '@/components/QueryView';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { useCategoriesQuery, useCategoryOptions } from '@/features/collabs/categories';
import type { ListingFieldProps } from '@/features/listings/form/listingSchema';
import { usePrefill } from '@/features/listings/form/usePrefill';
import { CollabSelectField } from '@/features/market/CollabSelectField';
import { useListingLabels } from '@/features/market/labels';

const CONDITIONS = ['new', 'like_new', 'good', 'worn'] as const;

export function PhotosField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  return (
    <FormPhotos
      control={form.control}
      name="photoUrls"
      label={t('form.photos')}
      hint={t('form.photosHint')}
      maxCount={limits.NewListing.photoUrls.maxItems}
    />
  );
}

export function CollabField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  const { selectCollab } = usePrefill(form);
  const collab = useWatch({ control: form.control, name: 'collab' });
  return (
    <CollabSelectField
      label={t('form.collab')}
      placeholder={t('form.collabPlaceholder')}
      hint={t('form.collabHint')}
      collab={collab}
      onChange={selectCollab}
      isOptional
    />
  );
}

export function TitleField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  return (
    <FormTextField
      control={form.control}
      name="title"
      label={t('form.title')}
      placeholder={t('form.titlePlaceholder')}
      maxCharacters={limits.NewListing.title.maxLength}
    />
  );
}

/** The category and, once it is chosen, its sizes. */
export function CategoryFields({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  const { listSizeOptions } = useListingLabels();
  const { selectCategory } = usePrefill(form);
  const query = useCategoriesQuery();
  const options = useCategoryOptions();
  const { field, fieldState } = useController({ control: form.control, name: 'categoryId' });
  const category = query.data?.find(({ id }) => id === field.value);
  return (
    <>
      <Field label={t('form.category')} error={fieldState.error?.message}>
        <QueryView query={query} isCompact>
          {() => (
            <ChoiceChips
              label={t('form.category')}
              options={options}
              value={field.value}
              onChange={selectCategory}
            />
          )}
        </QueryView>
      </Field>
      {category && (
        <FormChips
          control={form.control}
          name="size"
          label={t('form.size')}
          options={listSizeOptions([category])}
        />
      )}
    </>
  );
}

export function ConditionField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  const condition = useWatch({ control: form.control, name: 'condition' });
  return (
    <FormChips
      control={form.control}
      name="condition"
      label={t('form.condition')}
      hint={condition ? t(`conditionHint.${condition}`) : undefined}
      options={CONDITIONS.map((value) => ({ value, label: t(`condition.${value}`) }))}
    />
  );
}

export function DescriptionField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  return (
    <FormTextField
      control={form.control}
      name="description"
      label={t('form.description')}
      placeholder={t('form.descriptionPlaceholder')}
      maxCharacters={limits.NewListing.description.maxLength}
      multiline
      isOptional
    />
  );
}
