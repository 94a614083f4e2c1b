import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StateView } from '@/components/ui/StateView';
import { useCategoriesQuery } from '@/features/collabs/categories';
import { CategoryRow } from '@/features/studio/categories/CategoryRow';
import { NewButton } from '@/features/studio/shared/NewButton';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'categories' });
  const query = useCategoriesQuery();
  const categories = query.data ?? [];
  return (
    <Screen
      title={t('title')}
      actions={<NewButton label={t('new')} onPress={() => router.push('/studio/categories/new')} />}
      footer={
        categories.length > 1 && (
          <Button
            label={t('order.title')}
            icon={ArrowUpDown}
            variant="secondary"
            onPress={() => router.push('/studio/categories/order')}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SkeletonRows />}>
          {() => <CategoryList categories={categories} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function CategoryList({ categories }: { categories: Category[] }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'categories' });
  if (categories.length === 0) {
    return (
      <StateView kind="empty" icon={Shapes} title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <ListGroup hint={t('order.hint')}>
      {categories.map((category, index) => (
        <CategoryRow
          key={category.id}
          category={category}
          index={index}
          onPress={() => router.push(`/studio/categories/${category.id}`)}
        />
      ))}
    </ListGroup>
  );
}
