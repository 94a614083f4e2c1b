import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { useSession } from '@/features/auth/SessionProvider';

/** Signs out after a confirmation. */
export function useSignOutAction(): MenuAction {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return { label: t('signOut.label'), icon: LogOut, isDestructive: true, onPress: confirmSignOut };
}
