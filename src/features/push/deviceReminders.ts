import { deleteDeviceReminder, setDeviceReminder } from '@/api/generated/sdk.gen';
import type { TargetType } from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { i18n } from '@/i18n/i18n';
import type { PushGateway } from '@/services/pushGateway';

const REMINDER_ID_PREFIX = 'reminder:';
const REMINDER_KINDS = ['release', 'event_open', 'event_result'] as const;
/** iOS truncates a trigger's date to seconds and refuses one in the past. */
const MIN_DELAY_MS = 2000;

export interface ReminderKey {
  kind: (typeof REMINDER_KINDS)[number];
  targetId: string;
}

export interface DeviceReminder extends ReminderKey {
  isEnabled: boolean;
  targetType: TargetType;
  /** An RFC 3339 time on the server's clock. */
  firesAt: string;
  /** The title of the collab or event. */
  title: string;
}

function getReminderId({ kind, targetId }: ReminderKey): string {
  return `${REMINDER_ID_PREFIX}${kind}:${targetId}`;
}

/** True for the ID of an alert that the device scheduled, which the server does not know. */
export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX);
}

export async function listScheduledReminders(push: PushGateway): Promise<ReminderKey[]> {
  const alertIds = await push.listScheduledAlertIds();
  return alertIds.filter(isReminderId).flatMap((id) => {
    const [, kindName, targetId] = id.split(':');
    const kind = REMINDER_KINDS.find((candidate) => candidate === kindName);
    return kind && targetId ? [{ kind, targetId }] : [];
  });
}

export async function isReminderScheduled(push: PushGateway, key: ReminderKey): Promise<boolean> {
  return (await push.listScheduledAlertIds()).includes(getReminderId(key));
}

export async function cancelReminder(push: PushGateway, key: ReminderKey): Promise<void> {
  if (!(await isReminderScheduled(push, key))) return;
  await push.cancelAlert(getReminderId(key));
  await deleteDeviceReminder({ path: { kind: key.kind, targetId: key.targetId } });
}

/**
 * Schedules `reminder` and, unless it may fire late, tells the server not to send a second alert.
 * Cancels it instead when it is disabled or `firesAt` has passed.
 */
export async function applyReminder(push: PushGateway, reminder: DeviceReminder): Promise<void> {
  const { isEnabled, kind, targetType, targetId, firesAt, title } = reminder;
  const delayMs = Date.parse(firesAt) - getServerTime();
  if (!isEnabled || delayMs < 0) return cancelReminder(push, reminder);
  if (delayMs < MIN_DELAY_MS) return;
  const body = i18n.t(`reminders.${kind}`, { ns: 'notifications', title });
  const alert = { id: getReminderId(reminder), kind, targetType, targetId, body };
  await push.scheduleAlert(alert, new Date(Date.now() + delayMs));
  if (!push.hasExactScheduling) return;
  await setDeviceReminder({ path: { kind, targetId }, body: { firesAt } });
}

/** The server's own notification still arrives, so the user sees no error. */
export function logReminderFailure(error: unknown): void {
  console.warn('Failed to update a device reminder', error);
}
