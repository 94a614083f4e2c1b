import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useSignOutAction } from '@/features/settings/useSignOutAction';

export function MyPageActions(): ReactElement {
  const { t } = useTranslation(['profile', 'market']);
  const user = useCurrentUser();
  const signOutAction = useSignOutAction();
  const actions: MenuAction[] = [
    { label: t('viewProfile'), icon: Eye, onPress: () => router.push(`/users/${user.id}`) },
    { label: t('discover'), icon: Compass, onPress: () => router.push('/discover') },
    signOutAction,
  ];
  return (
    <>
      <IconButton
        icon={Bookmark}
        label={t('market:saved.title')}
        onPress={() => router.push('/listings/saved')}
      />
      <IconButton icon={Settings} label={t('settings')} onPress={() => router.push('/settings')} />
      <MenuButton actions={actions} />
    </>
  );
}
