import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/generated/types.gen';
import { useDiscardWarning } from '@/components/form/useDiscardWarning';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { playHaptic } from '@/components/ui/haptics';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { getCategoryName } from '@/features/collabs/categories';
import { CategoryRow } from '@/features/studio/categories/CategoryRow';
import { useReorderCategoriesMutation } from '@/features/studio/categories/queries';
import { MoveButtons } from '@/features/studio/shared/MoveButtons';
import { useLanguage } from '@/i18n/i18n';
import { useIsOnline } from '@/query/online';

interface CategoryOrderEditorProps {
  categories: Category[];
  onClose: () => void;
}

export function CategoryOrderEditor({
  categories,
  onClose,
}: CategoryOrderEditorProps): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const reordering = useReorderCategoriesMutation();
  const [movedIds, setMovedIds] = useState<string[]>([]);
  useDiscardWarning(movedIds.length > 0);

  // Sorting the current categories keeps the order valid when another admin adds or deletes one.
  const orderedCategories = [...categories].sort(
    (first, second) => movedIds.indexOf(first.id) - movedIds.indexOf(second.id),
  );
  const categoryIds = orderedCategories.map((category) => category.id);

  function moveCategory(id: string, targetIndex: number): void {
    const otherIds = categoryIds.filter((categoryId) => categoryId !== id);
    playHaptic('selection');
    setMovedIds([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
  }

  const footer = (
    <ButtonRow>
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
      <Button
        label={t('categories.order.save')}
        isBusy={reordering.isPending}
        disabled={!isOnline}
        onPress={() => reordering.mutate({ body: { categoryIds } }, { onSuccess: onClose })}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('categories.order.title')} footer={footer}>
      <ScreenScroll>
        <ListGroup hint={t('categories.order.hint')}>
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
                  onMove={(targetIndex) => moveCategory(category.id, targetIndex)}
                />
              }
            />
          ))}
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
}
