import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDeviceReminder, setDeviceReminder } from '@/api/generated/sdk.gen';
import type { TargetType } from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { useIsOnline } from '@/query/online';
import type { PushAlert, PushGateway } from '@/services/pushGateway';
import { useServices } from '@/services/ServicesContext';

import { usePushPermission } from './usePushPermission';

const REMINDER_ID_PREFIX = 'reminder:';
/** iOS truncates a trigger's date to seconds and refuses one in the past. */
const MIN_DELAY_MS = 2000;

interface DeviceReminder {
  isEnabled: boolean;
  kind: 'release' | 'event_open' | 'event_result';
  targetType: TargetType;
  targetId: string;
  /** An RFC 3339 time on the server's clock. */
  firesAt: string;
  /** The title of the collab or event. */
  title: string;
}

/** True for the ID of an alert that the device scheduled, which the server does not know. */
export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

async function scheduleReminder(
  push: PushGateway,
  alert: PushAlert,
  firesAt: string,
): Promise<void> {
  const delayMs = Date.parse(firesAt) - getServerTime();
  if (delayMs < MIN_DELAY_MS) return;
  await push.scheduleAlert(alert, new Date(Date.now() + delayMs));
  await setDeviceReminder({
    path: { kind: alert.kind, targetId: alert.targetId },
    body: { firesAt },
  });
}

async function cancelReminder(push: PushGateway, { id, kind, targetId }: PushAlert): Promise<void> {
  if (!(await push.listScheduledAlertIds()).includes(id)) return;
  await push.cancelAlert(id);
  await deleteDeviceReminder({ path: { kind, targetId } });
}

/**
 * Keeps an alert scheduled on the device while `isEnabled`, so that it fires when the app is
 * closed, and tells the server not to send a second one. The alert outlives the component.
 */
export function useDeviceReminder({
  isEnabled,
  kind,
  targetType,
  targetId,
  firesAt,
  title,
}: DeviceReminder): void {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const body = t(`reminders.${kind}`, { title });

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    const alert = {
      id: `${REMINDER_ID_PREFIX}${kind}:${targetId}`,
      kind,
      targetType,
      targetId,
      body,
    };
    const update = isEnabled ? scheduleReminder(push, alert, firesAt) : cancelReminder(push, alert);
    // The server's own notification still arrives, so the user sees no error.
    update.catch((error: unknown) => console.warn(`Failed to update alert ${alert.id}`, error));
  }, [push, permission, isOnline, isEnabled, kind, targetType, targetId, firesAt, body]);
}
