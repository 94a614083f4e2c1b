import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useCategoriesQuery } from '@/features/collabs/categories';
import { CategoryEditor } from '@/features/studio/categories/CategoryEditor';
import { useUpdateCategoryMutation } from '@/features/studio/categories/queries';

export function EditCategoryScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'categories' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCategoriesQuery();
  const { mutateAsync: updateCategory } = useUpdateCategoryMutation();
  const category = query.data?.find((candidate) => candidate.id === id);
  return (
    <QueryScreen query={query} title={t('edit')}>
      {() =>
        category ? (
          <CategoryEditor
            title={t('edit')}
            category={category}
            saveCategory={(body) => updateCategory({ path: { id }, body })}
          />
        ) : (
          <Screen title={t('edit')}>
            <StateView kind="unavailable" />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
