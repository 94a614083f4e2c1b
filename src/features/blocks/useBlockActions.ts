import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useBlockMutation } from '@/features/blocks/queries';
import { useIsOnline } from '@/query/online';

/** The Block action of a menu. There is none for the current user or an anonymized one. */
export function useBlockActions(
  user: Pick<UserSummary, 'id' | 'nickname'> | null,
  onBlocked?: () => void,
): MenuAction[] {
  const { t } = useTranslation('blocks');
  const isOnline = useIsOnline();
  const currentUser = useCurrentUser();
  const block = useBlockMutation(t('block.success'));
  if (!user || user.id === currentUser.id) return [];

  const confirmBlock = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('block.title', { nickname: user.nickname }),
      message: t('block.message'),
      confirmLabel: t('block.label'),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate({ path: { userId: user.id } }, { onSuccess: onBlocked });
  };

  return [
    {
      label: t('block.label'),
      icon: Ban,
      isDestructive: true,
      disabled: !isOnline,
      onPress: confirmBlock,
    },
  ];
}
