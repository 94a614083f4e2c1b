import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from '@/services/pushGateway';
import { useServices } from '@/services/ServicesContext';

const PERMISSION_QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  /** Undefined until the device has answered. */
  permission: PushPermission | undefined;
  /** Shows the system prompt, or opens the system settings once permission is denied. */
  enableAlerts: () => Promise<void>;
}

export function usePushPermission(): PushPermissionState {
  const { push, openSettings } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    // The user can change the permission in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
  }

  return { permission, enableAlerts: permission === 'denied' ? openSettings : requestPermission };
}
