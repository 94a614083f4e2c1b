import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollabEditor } from '@/features/studio/collabs/CollabEditor';
import { buildNewCollabValues } from '@/features/studio/collabs/collabForm';
import { useCreateCollabMutation } from '@/features/studio/collabs/queries';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';

export function NewCollabScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const brand = useManagedBrand();
  const { mutateAsync: createCollab } = useCreateCollabMutation();
  return (
    <CollabEditor
      title={t('collabs.new')}
      submitLabel={t('saveAndPreview')}
      defaultValues={buildNewCollabValues(brand)}
      draftName={`new-collab-${brand.id}`}
      saveCollab={(body) => createCollab({ body })}
      onSaved={(collab) => router.replace(`/studio/collabs/${collab.id}`)}
    />
  );
}
