import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated/types.gen';
import { showActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockActions } from '@/features/blocks/useBlockActions';
import { useReportActions } from '@/features/moderation/useReportActions';
import { useServices } from '@/services/ServicesContext';

export function ProfileMenuButton({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const reportActions = useReportActions({
    targetType: 'user',
    targetId: profile.id,
    ownerId: profile.id,
  });
  const blockActions = useBlockActions(profile, goBack);
  const actions: MenuAction[] = [
    {
      label: t('actions.share'),
      icon: Share,
      disabled: profile.isHidden,
      onPress: () => services.shareLink({ title: profile.nickname, url: profile.shareUrl }),
    },
    ...reportActions,
    ...blockActions,
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label={t('actions.more')}
      onPress={() => showActionMenu({ title: profile.nickname, actions })}
    />
  );
}
