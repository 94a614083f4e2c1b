import type { QueryClient } from '@tanstack/react-query';

import { deleteDeviceReminder, setDeviceReminder } from '@/api/generated/sdk.gen';
import type { TargetType } from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { isKindMuted } from '@/features/push/queries';
import { i18n } from '@/i18n/i18n';
import type { UserStorage } from '@/query/userStorage';
import type { PushGateway } from '@/services/pushGateway';

const REMINDER_ID_PREFIX = 'reminder:';
const REMINDER_KINDS = ['release', 'event_open', 'event_result'] as const;
/** iOS truncates a trigger's date to seconds and refuses one in the past. */
const MIN_DELAY_MS = 2000;

export interface ReminderContext {
  push: PushGateway;
  storage: UserStorage;
  queryClient: QueryClient;
}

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

/** The ID of a muted reminder is a key in `storage`, so that unmuting can schedule it again. */
async function listReminderIds({ push, storage }: ReminderContext): Promise<string[]> {
  return [...(await push.listScheduledAlertIds()), ...storage.listKeys()].filter(isReminderId);
}

/** Lists the scheduled and the muted reminders. */
export async function listReminders(context: ReminderContext): Promise<ReminderKey[]> {
  return (await listReminderIds(context)).flatMap((id) => {
    const [, kindName, targetId] = id.split(':');
    const kind = REMINDER_KINDS.find((candidate) => candidate === kindName);
    return kind && targetId ? [{ kind, targetId }] : [];
  });
}

export async function hasReminder(context: ReminderContext, key: ReminderKey): Promise<boolean> {
  return (await listReminderIds(context)).includes(getReminderId(key));
}

async function cancelAlert(push: PushGateway, key: ReminderKey): Promise<void> {
  if (!(await push.listScheduledAlertIds()).includes(getReminderId(key))) return;
  await push.cancelAlert(getReminderId(key));
  await deleteDeviceReminder({ path: { kind: key.kind, targetId: key.targetId } });
}

export async function cancelReminder(
  { push, storage }: ReminderContext,
  key: ReminderKey,
): Promise<void> {
  storage.removeItem(getReminderId(key));
  await cancelAlert(push, key);
}

/**
 * Schedules `reminder` and, unless it may fire late, tells the server not to send a second alert.
 * Cancels it instead when it is disabled or `firesAt` has passed, and while its kind is muted.
 */
export async function applyReminder(
  context: ReminderContext,
  reminder: DeviceReminder,
): Promise<void> {
  const { push, storage, queryClient } = context;
  const { isEnabled, kind, targetType, targetId, firesAt, title } = reminder;
  const id = getReminderId(reminder);
  const delayMs = Date.parse(firesAt) - getServerTime();
  if (!isEnabled || delayMs < 0) return cancelReminder(context, reminder);
  if (isKindMuted(queryClient, kind)) {
    storage.setItem(id, 'muted');
    return cancelAlert(push, reminder);
  }
  if (delayMs < MIN_DELAY_MS) return;
  storage.removeItem(id);
  const body = i18n.t(`reminders.${kind}`, { ns: 'notifications', title });
  const alert = { id, kind, targetType, targetId, body };
  await push.scheduleAlert(alert, new Date(Date.now() + delayMs));
  if (!push.hasExactScheduling) return;
  await setDeviceReminder({ path: { kind, targetId }, body: { firesAt } });
}

/** The server's own notification still arrives, so the user sees no error. */
export function logReminderFailure(error: unknown): void {
  console.warn('Failed to update a device reminder', error);
}
