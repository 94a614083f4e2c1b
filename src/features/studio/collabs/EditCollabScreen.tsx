import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { goBack } from '@/components/ui/goBack';
import { useCollabQuery } from '@/features/collabs/queries';
import { CollabEditor } from '@/features/studio/collabs/CollabEditor';
import { buildCollabValues } from '@/features/studio/collabs/collabForm';
import { useUpdateCollabMutation } from '@/features/studio/collabs/queries';
import { BrandGuard } from '@/features/studio/shared/BrandGuard';

export function EditCollabScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCollabQuery(id);
  const { mutateAsync: updateCollab } = useUpdateCollabMutation();
  return (
    <QueryScreen query={query} title={t('collabs.edit')}>
      {(collab) => (
        <BrandGuard brandIds={[collab.ownerBrandId]}>
          <CollabEditor
            title={t('collabs.edit')}
            submitLabel={t('common:actions.save')}
            defaultValues={buildCollabValues(collab)}
            saveCollab={(body) => updateCollab({ path: { id }, body })}
            onSaved={goBack}
          />
        </BrandGuard>
      )}
    </QueryScreen>
  );
}
