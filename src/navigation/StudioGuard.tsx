import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { isStaff } from '@/features/auth/roles';
import { useCurrentUser } from '@/features/auth/SessionProvider';

interface ScreenLayoutArguments {
  route: { name: string };
  children: ReactElement;
}

function StudioGuard({ children }: { children: ReactElement }): ReactElement {
  if (isStaff(useCurrentUser())) return children;
  return (
    <Screen>
      <StateView kind="forbidden" />
    </Screen>
  );
}

/** A navigator's `screenLayout` that shows Studio routes to staff only. */
export function guardStudioRoute({ route, children }: ScreenLayoutArguments): ReactElement {
  return route.name.startsWith('studio') ? <StudioGuard>{children}</StudioGuard> : children;
}
