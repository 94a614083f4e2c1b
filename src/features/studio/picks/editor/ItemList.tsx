import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { PicksSectionKind } from '@/api/generated/types.gen';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ItemCard } from '@/features/studio/picks/editor/ItemCard';
import {
  buildNewItemValues,
  type SectionControl,
  type TargetSelection,
} from '@/features/studio/picks/editor/sectionForm';
import { TargetPickers, type TargetType } from '@/features/studio/picks/editor/TargetPickers';

const MAX_ITEM_COUNT = limits.NewPicksSection.items.maxItems;

const BANNER_TARGETS = [
  { type: 'collab', icon: Tag },
  { type: 'event', icon: Ticket },
  { type: 'article', icon: BookOpen },
] as const;

interface ItemListProps {
  control: SectionControl;
  kind: PicksSectionKind;
}

export function ItemList({ control, kind }: ItemListProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks' });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control });
  const categoryId = useWatch({ control, name: 'categoryId' });
  const [openType, setOpenType] = useState<TargetType | null>(null);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const isBanner = kind === 'banner';

  function chooseTarget(): void {
    if (!isBanner) return setOpenType('collab');
    const actions = BANNER_TARGETS.map(({ type, icon }) => ({
      label: t(`targets.${type}`),
      icon,
      onPress: (): void => setOpenType(type),
    }));
    showActionMenu({ title: t('targets.title'), actions });
  }

  function addItem(selection: TargetSelection): void {
    setAddedIndex(fields.length);
    append(buildNewItemValues(selection), { shouldFocus: false });
  }

  return (
    <Field
      label={t(isBanner ? 'items.banners' : 'items.collabs')}
      hint={fields.length === 0 ? t('items.emptyHint') : undefined}
      error={errors.items?.message}
      counter={{ count: fields.length, max: MAX_ITEM_COUNT }}
    >
      {fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          control={control}
          kind={kind}
          index={index}
          itemCount={fields.length}
          isInitiallyExpanded={index === addedIndex && kind !== 'category'}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label={t(isBanner ? 'items.addBanner' : 'items.addCollab')}
        icon={Plus}
        variant="tonal"
        disabled={fields.length >= MAX_ITEM_COUNT}
        onPress={chooseTarget}
      />
      <TargetPickers
        openType={openType}
        onClose={() => setOpenType(null)}
        onSelect={addItem}
        categoryId={categoryId || undefined}
        selectedCollabIds={isBanner ? [] : fields.flatMap(({ collabId }) => collabId ?? [])}
      />
    </Field>
  );
}
