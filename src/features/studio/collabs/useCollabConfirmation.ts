import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/Confirmation';

export type CollabActionName =
  'publish' | 'republish' | 'unpublish' | 'unschedule' | 'delete' | 'detach';

/** Returns a function that asks for confirmation of an action on the collab. */
export function useCollabConfirmation(): (name: CollabActionName) => Promise<boolean> {
  const { t } = useTranslation('studio');
  return (name) =>
    confirmAction({
      title: t(`collabs.actions.${name}.title`),
      message: t(`collabs.actions.${name}.message`),
      confirmLabel: t(`collabs.actions.${name}.label`),
      cancelLabel: t('notNow'),
      isDestructive: name !== 'publish' && name !== 'republish',
    });
}
