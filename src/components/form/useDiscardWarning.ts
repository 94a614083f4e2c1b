import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { showActionMenu } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import type { SheetProps } from '@/components/ui/SheetPanel';
import { i18n } from '@/i18n/i18n';

/** Resolves to true if the user agrees to lose their input. */
export function confirmDiscard(): Promise<boolean> {
  const t = i18n.getFixedT(null, 'forms');
  return confirmAction({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    isDestructive: true,
  });
}

/** The Sheet props that ask before `onClose` while `hasUnsavedInput` is true. */
export function getDiscardWarningProps(
  hasUnsavedInput: boolean,
  onClose: () => void,
): Pick<SheetProps, 'onClose' | 'canSwipeToClose'> {
  return {
    canSwipeToClose: !hasUnsavedInput,
    onClose: async () => {
      if (!hasUnsavedInput || (await confirmDiscard())) onClose();
    },
  };
}

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true: by Back, a swipe or Android's
 * back button. With `discardDraft`, the user chooses between keeping and discarding a saved draft.
 */
export function useDiscardWarning(hasUnsavedChanges: boolean, discardDraft?: () => void): void {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (!discardDraft) {
      if (await confirmDiscard()) closeScreen();
      return;
    }
    const discardAndClose = (): void => {
      discardDraft();
      closeScreen();
    };
    showActionMenu({
      title: t('draft.leaveTitle'),
      actions: [
        { label: t('draft.save'), icon: Save, onPress: closeScreen },
        { label: t('draft.discard'), icon: Trash, isDestructive: true, onPress: discardAndClose },
      ],
    });
  });
}
