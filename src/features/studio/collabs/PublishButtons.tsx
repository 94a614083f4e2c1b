import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collab } from '@/api/generated/types.gen';
import { usePublishCollabMutation } from '@/features/studio/collabs/queries';
import { useCollabConfirmation } from '@/features/studio/collabs/useCollabConfirmation';
import { PublicationButtons } from '@/features/studio/shared/PublicationButtons';

export function PublishButtons({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const confirmCollabAction = useCollabConfirmation();
  const publication = usePublishCollabMutation({ successMessage: t('published') });
  const scheduling = usePublishCollabMutation({
    successMessage: t('schedule.saved'),
    showsError: false,
  });
  const actionName = collab.status === 'unpublished' ? 'republish' : 'publish';
  const path = { id: collab.id };

  async function publishNow(): Promise<void> {
    if (await confirmCollabAction(actionName)) publication.mutate({ path, body: {} });
  }

  return (
    <PublicationButtons
      publishLabel={t(`actions.${actionName}.label`)}
      isPublishing={publication.isPending}
      onPublish={publishNow}
      schedule={{
        title: t('schedule.title'),
        hint: t('schedule.hint'),
        publishAt: collab.publishedAt,
        onSubmit: (body) => scheduling.mutateAsync({ path, body }),
      }}
    />
  );
}
