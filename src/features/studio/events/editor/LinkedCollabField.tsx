import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getCollabOptions,
  listManagedCollabsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { ManagedCollab } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { getPickerRowProps, type PickerProps } from '@/components/PickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { CollabRow } from '@/features/collabs/CollabRow';
import { buildLinkedCollabValues, type EventForm } from '@/features/studio/events/editor/eventForm';
import { useCursorList } from '@/query/useCursorList';

/** One of the brand's collabs. A draft event can link a collab that is not published yet. */
export function LinkedCollabField({ form }: { form: EventForm }): ReactElement {
  const { t } = useTranslation(['studio', 'collabs']);
  const { field, fieldState } = useController({ control: form.control, name: 'collabId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const collabId = field.value;
  const { data: collab } = useQuery({
    ...getCollabOptions({ path: { id: collabId ?? '' } }),
    enabled: collabId !== null,
  });

  /** Also fills in the name and the price, unless the manager has written their own. */
  function selectCollab(selectedCollab: ManagedCollab): void {
    const previousValues = buildLinkedCollabValues(collab);
    const values = buildLinkedCollabValues(selectedCollab);
    field.onChange(values.collabId);
    for (const name of ['title', 'priceKrw'] as const) {
      if (!['', previousValues[name]].includes(form.getValues(name))) continue;
      form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  const picker: PickerProps<ManagedCollab> = {
    isOpen: isPickerOpen,
    onClose: () => setIsPickerOpen(false),
    onSelect: selectCollab,
    selectedIds: collabId ? [collabId] : [],
  };

  return (
    <>
      <SelectField
        label={t('events.form.collab')}
        value={collabId && (collab?.title ?? t('events.form.collabSelected'))}
        leading={collab && <Thumbnail photo={collab.images[0]} size={36} />}
        hint={collab && collab.status !== 'published' ? t('events.form.collabNotLive') : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange(null)}
        isOptional
      />
      <Sheet
        size="full"
        isOpen={picker.isOpen}
        onClose={picker.onClose}
        title={t('collabs:picker.title')}
      >
        <CollabOptions picker={picker} />
      </Sheet>
    </>
  );
}

function CollabOptions({ picker }: { picker: PickerProps<ManagedCollab> }): ReactElement {
  const { t } = useTranslation('studio');
  // Sheet content has no screen whose focus `useManagedCollabList` could follow.
  const list = useCursorList(listManagedCollabsInfiniteOptions());
  return (
    <PaginatedList
      list={list}
      renderItem={(collab) => <CollabRow collab={collab} {...getPickerRowProps(picker, collab)} />}
      empty={
        <StateView
          kind="empty"
          title={t('collabs.empty.title')}
          message={t('events.form.noCollabs')}
          isCompact
        />
      }
    />
  );
}
