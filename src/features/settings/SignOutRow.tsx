import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/Confirmation';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/features/auth/SessionProvider';

export function SignOutRow(): ReactElement {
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

  return (
    <ListRow
      title={t('signOut.label')}
      icon={LogOut}
      tone="danger"
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
