import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryEditor } from '@/features/studio/categories/CategoryEditor';
import { useCreateCategoryMutation } from '@/features/studio/categories/queries';

export function NewCategoryScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'categories' });
  const { mutateAsync: createCategory } = useCreateCategoryMutation();
  return <CategoryEditor title={t('new')} saveCategory={(body) => createCategory({ body })} />;
}
