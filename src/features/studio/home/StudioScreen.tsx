import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated/types.gen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { AdminSection } from '@/features/studio/home/AdminSection';
import { CreateMenuButton } from '@/features/studio/home/CreateMenuButton';
import { EditorSection } from '@/features/studio/home/EditorSection';
import { ManagerSection } from '@/features/studio/home/ManagerSection';
import { ModeratorSection } from '@/features/studio/home/ModeratorSection';

/** In display order. A user sees the section of each role that they have. */
const ROLE_SECTIONS: { role: Role; RoleSection: ComponentType }[] = [
  { role: 'brand_manager', RoleSection: ManagerSection },
  { role: 'editor', RoleSection: EditorSection },
  { role: 'moderator', RoleSection: ModeratorSection },
  { role: 'admin', RoleSection: AdminSection },
];

export function StudioScreen(): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();
  const queryClient = useQueryClient();
  const sections = ROLE_SECTIONS.filter(({ role }) => roles.includes(role));
  return (
    <TabScreen title={t('tabs.studio')} actions={<CreateMenuButton />}>
      <ScreenScroll onRefresh={() => queryClient.refetchQueries({ type: 'active', stale: true })}>
        {sections.map(({ role, RoleSection }) => (
          <RoleSection key={role} />
        ))}
      </ScreenScroll>
    </TabScreen>
  );
}
