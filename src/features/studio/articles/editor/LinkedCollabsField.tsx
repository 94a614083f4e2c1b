import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';
import type { ArticleControl } from '@/features/studio/articles/editor/articleForm';
import { CollabReferenceRow } from '@/features/studio/articles/editor/CollabReferenceRow';

const MAX_COLLAB_COUNT = limits.NewArticle.linkedCollabIds.maxItems;

export function LinkedCollabsField({ control }: { control: ArticleControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.form' });
  const { fields, append, remove } = useFieldArray({ control, name: 'linkedCollabs' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListGroup
        title={t('linkedCollabs')}
        hint={t('linkedCollabsHint', { max: MAX_COLLAB_COUNT })}
      >
        {fields.map(({ id, collab }, index) => (
          <CollabReferenceRow
            key={id}
            collab={collab}
            action={
              <IconButton
                icon={X}
                label={t('unlinkCollab', { name: collab?.title ?? t('unpublishedCollab') })}
                size="small"
                tone="secondary"
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        <ListRow
          title={t('linkCollab')}
          icon={Plus}
          tone="accent"
          trailing={null}
          disabled={fields.length >= MAX_COLLAB_COUNT}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <CollabPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={fields.map(({ collabId }) => collabId)}
        onSelect={(collab) => append({ collabId: collab.id, collab })}
      />
    </>
  );
}
