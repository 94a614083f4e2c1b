import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated/types.gen';
import { goBack } from '@/components/ui/goBack';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { isStaff } from '@/features/auth/roles';
import { useCurrentUser } from '@/features/auth/SessionProvider';

/** The role that the routes under `studio/<area>` need. Any role opens an area that is not listed. */
const AREA_ROLES: Record<string, Role> = {
  profile: 'brand_manager',
  collabs: 'brand_manager',
  events: 'brand_manager',
  articles: 'editor',
  picks: 'editor',
  moderation: 'moderator',
  brands: 'admin',
  categories: 'admin',
  roles: 'admin',
};

interface ScreenLayoutArguments {
  route: { name: string };
  children: ReactElement;
}

function StudioGuard({ area, children }: { area: string; children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requiredRole = AREA_ROLES[area];
  if (requiredRole ? user.roles.includes(requiredRole) : isStaff(user)) return children;
  return (
    <Screen>
      <StateView kind="forbidden" action={{ label: t('actions.goBack'), onPress: goBack }} />
    </Screen>
  );
}

/** A navigator's `screenLayout` that shows each Studio route only to the role that it needs. */
export function guardStudioRoute({ route, children }: ScreenLayoutArguments): ReactElement {
  const [rootSegment, area = ''] = route.name.split('/');
  return rootSegment === 'studio' ? <StudioGuard area={area}>{children}</StudioGuard> : children;
}
