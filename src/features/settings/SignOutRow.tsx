import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useSignOutAction } from '@/features/settings/useSignOutAction';

export function SignOutRow(): ReactElement {
  const { label, icon, onPress } = useSignOutAction();
  return <ListRow title={label} icon={icon} tone="danger" trailing={null} onPress={onPress} />;
}
