import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandEditor } from '@/features/studio/brands/BrandEditor';
import { useCreateBrandMutation } from '@/features/studio/brands/queries';

export function NewBrandScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'brands' });
  const { mutateAsync: createBrand } = useCreateBrandMutation();
  return <BrandEditor title={t('new')} saveBrand={(body) => createBrand({ body })} />;
}
