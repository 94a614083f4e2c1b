import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { useManagedEventQuery } from '@/features/studio/events/queries';
import { BrandGuard } from '@/features/studio/shared/BrandGuard';

interface OwnEventScreenProps {
  id: string;
  /** The header of the loading and error states. */
  title: string;
  skeleton?: ReactElement;
  children: (event: EventDetail) => ReactElement;
}

/** Loads the event `id`, and renders the screen `children` if the manager's brand owns it. */
export function OwnEventScreen({
  id,
  children,
  ...screenProps
}: OwnEventScreenProps): ReactElement {
  const query = useManagedEventQuery(id);
  return (
    <QueryScreen query={query} {...screenProps}>
      {(event) => <BrandGuard brandIds={[event.brandId]}>{children(event)}</BrandGuard>}
    </QueryScreen>
  );
}
