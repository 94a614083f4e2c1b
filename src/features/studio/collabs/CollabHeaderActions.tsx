import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collab } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { goBack } from '@/components/ui/goBack';
import type { IconComponent } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import {
  useDeleteCollabMutation,
  useDetachBrandMutation,
  useUnpublishCollabMutation,
} from '@/features/studio/collabs/queries';
import {
  useCollabConfirmation,
  type CollabActionName,
} from '@/features/studio/collabs/useCollabConfirmation';
import { useIsOnline } from '@/query/online';

interface CollabHeaderActionsProps {
  collab: Collab;
  isOwner: boolean;
}

/** The one destructive action that the status and the manager's brand allow. */
function useRemovalAction({ collab, isOwner }: CollabHeaderActionsProps): MenuAction {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs.actions' });
  const isOnline = useIsOnline();
  const confirmCollabAction = useCollabConfirmation();
  const { mutate: unpublishCollab } = useUnpublishCollabMutation();
  const { mutate: deleteCollab } = useDeleteCollabMutation();
  const { mutate: detachBrand } = useDetachBrandMutation(collab.id);
  const request = { path: { id: collab.id } };

  function createAction(
    name: CollabActionName,
    icon: IconComponent,
    onConfirm: () => void,
  ): MenuAction {
    return {
      label: t(`${name}.label`),
      icon,
      isDestructive: true,
      disabled: !isOnline,
      onPress: async () => {
        if (await confirmCollabAction(name)) onConfirm();
      },
    };
  }

  if (!isOwner)
    return createAction('detach', Unlink, () => detachBrand(request, { onSuccess: goBack }));
  if (collab.status === 'draft')
    return createAction('delete', Trash, () => deleteCollab(request, { onSuccess: goBack }));
  if (collab.status === 'scheduled')
    return createAction('unschedule', CalendarX, () => unpublishCollab(request));
  return createAction('unpublish', EyeOff, () => unpublishCollab(request));
}

export function CollabHeaderActions({ collab, isOwner }: CollabHeaderActionsProps): ReactElement {
  const { t } = useTranslation();
  const removalAction = useRemovalAction({ collab, isOwner });
  return (
    <>
      {isOwner && (
        <IconButton
          icon={Pencil}
          label={t('actions.edit')}
          onPress={() => router.push(`/studio/collabs/${collab.id}/edit`)}
        />
      )}
      {(!isOwner || collab.status !== 'unpublished') && <MenuButton actions={[removalAction]} />}
    </>
  );
}
