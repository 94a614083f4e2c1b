import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { goBack } from '@/components/ui/goBack';
import { MenuButton } from '@/components/ui/MenuButton';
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
  return <MenuButton title={profile.nickname} actions={actions} />;
}
