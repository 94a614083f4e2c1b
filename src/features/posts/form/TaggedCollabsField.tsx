import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { CollabSummary } from '@/api/generated/types.gen';
import type { FieldBinding } from '@/components/form/fieldBinding';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';
import { CollabRow } from '@/features/collabs/CollabRow';

const MAX_TAG_COUNT = limits.NewPost.taggedCollabIds.maxItems;

export function TaggedCollabsField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output, CollabSummary[]>,
): ReactElement {
  const { t } = useTranslation('posts');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController(binding);
  const collabs: CollabSummary[] = field.value;

  return (
    <Field
      label={t('form.collabs')}
      hint={t('form.collabsHint')}
      error={fieldState.error?.message}
      counter={{ count: collabs.length, max: MAX_TAG_COUNT }}
      isOptional
    >
      <ListGroup>
        {collabs.map((collab) => (
          <CollabRow
            key={collab.id}
            collab={collab}
            onPress={undefined}
            action={
              <IconButton
                icon={X}
                label={t('form.removeCollab', { title: collab.title })}
                variant="secondary"
                size="small"
                onPress={() => field.onChange(collabs.filter(({ id }) => id !== collab.id))}
              />
            }
          />
        ))}
        {collabs.length < MAX_TAG_COUNT && (
          <ListRow
            title={t('form.addCollab')}
            icon={Plus}
            tone="accent"
            trailing={null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      <CollabPickerSheet
        title={t('form.addCollab')}
        isOpen={isPickerOpen}
        selectedIds={collabs.map(({ id }) => id)}
        onSelect={(collab) => field.onChange([...collabs, collab])}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}
