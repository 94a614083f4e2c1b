import { useEffect } from 'react';

import {
  applyReminder,
  logReminderFailure,
  type DeviceReminder,
} from '@/features/push/deviceReminders';
import { usePushPermission } from '@/features/push/usePushPermission';
import { useReminderContext } from '@/features/push/useReminderContext';
import { useIsOnline } from '@/query/online';

/**
 * Keeps an alert scheduled on the device while `isEnabled`, so that it fires when the app is
 * closed. The alert outlives the component.
 */
export function useDeviceReminder({
  isEnabled,
  kind,
  targetType,
  targetId,
  firesAt,
  title,
}: DeviceReminder): void {
  const context = useReminderContext();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    const reminder = { isEnabled, kind, targetType, targetId, firesAt, title };
    applyReminder(context, reminder).catch(logReminderFailure);
  }, [context, permission, isOnline, isEnabled, kind, targetType, targetId, firesAt, title]);
}
