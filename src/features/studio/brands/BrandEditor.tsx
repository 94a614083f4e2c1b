import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { Brand, BrandKind, NewBrand } from '@/api/generated/types.gen';
import { FormChips } from '@/components/form/FormChips';
import { FormImage } from '@/components/form/FormImage';
import { FormTextField } from '@/components/form/FormTextField';
import {
  createChoiceSchema,
  createTextSchema,
  optionalPhotoSchema,
} from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/components/ui/goBack';
import { FormListField } from '@/features/studio/shared/FormListField';
import { createListSchema, formatList } from '@/features/studio/shared/schemas';

const KINDS: BrandKind[] = ['brand', 'creator'];

const brandSchema = v.object({
  logoUrl: optionalPhotoSchema,
  coverUrl: optionalPhotoSchema,
  name: createTextSchema(limits.NewBrand.name),
  kind: createChoiceSchema<BrandKind>(),
  bio: createTextSchema(limits.NewBrand.bio),
  aliases: createListSchema(limits.NewBrand.aliases),
});

interface BrandEditorProps {
  title: string;
  /** Omitted for a new brand. */
  brand?: Brand;
  saveBrand: (body: NewBrand) => Promise<Brand>;
}

export function BrandEditor({ title, brand, saveBrand }: BrandEditorProps): ReactElement {
  const { t } = useTranslation(['studio', 'brands', 'common']);
  const { uploadPhoto } = usePhotoUploader();
  const form = useAppForm({
    schema: brandSchema,
    defaultValues: {
      logoUrl: brand?.logo ?? null,
      coverUrl: brand?.cover ?? null,
      name: brand?.name ?? '',
      kind: brand?.kind ?? 'brand',
      bio: brand?.bio ?? '',
      aliases: formatList(brand?.aliases ?? []),
    },
    onSubmit: async ({ logoUrl, coverUrl, ...values }) =>
      saveBrand({
        ...values,
        logoUrl: logoUrl && (await uploadPhoto(logoUrl)),
        coverUrl: coverUrl && (await uploadPhoto(coverUrl)),
      }),
    onSuccess: goBack,
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <FormImage
        control={control}
        name="logoUrl"
        shape="avatar"
        label={t('brands.form.logo')}
        isOptional
      />
      <FormTextField
        control={control}
        name="name"
        label={t('brands.form.name')}
        placeholder={t('brands.form.namePlaceholder')}
        maxCharacters={limits.NewBrand.name.maxLength}
      />
      <FormChips
        control={control}
        name="kind"
        label={t('brands.form.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`brands:kinds.${kind}`) }))}
      />
      <FormImage
        control={control}
        name="coverUrl"
        shape="cover"
        label={t('brands.form.cover')}
        isOptional
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('brands.form.bio')}
        placeholder={t('brands.form.bioPlaceholder')}
        maxCharacters={limits.NewBrand.bio.maxLength}
        multiline
        isOptional
      />
      <FormListField
        control={control}
        name="aliases"
        label={t('brands.form.aliases')}
        hint={t('brands.form.aliasesHint')}
        isOptional
      />
    </FormScreen>
  );
}
