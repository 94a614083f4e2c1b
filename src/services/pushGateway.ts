import { registerPushToken } from '@/api/generated/sdk.gen';
import type { NotificationReference, PushPlatform } from '@/api/generated/types.gen';

/** `undetermined` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceToken {
  value: string;
  platform: PushPlatform;
}

export interface PushAlert extends NotificationReference {
  body: string;
}

/** The device's alerts. Each `on` method returns its unsubscribe function. */
export interface PushGateway {
  /** False when the system may show a scheduled alert late. */
  readonly hasExactScheduling: boolean;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Reports the device's token and each replacement. A build without remote push reports none. */
  onToken(handler: (token: DeviceToken) => void): () => void;
  /** Directs the signed-in user's remote pushes to `token`. */
  register(token: DeviceToken): Promise<void>;
  /** Stops remote pushes and removes every shown and scheduled alert, without calling the API. */
  unregister(): Promise<void>;
  /** Reports each remote push that arrives while the app is in the foreground. */
  onReceive(handler: (reference: NotificationReference) => void): () => void;
  /** Reports each tapped alert once, including the one that launched the app. */
  onOpen(handler: (reference: NotificationReference) => void): () => void;
  /** Shows `alert`, unless an alert with its ID was shown already. */
  showAlert(alert: PushAlert): Promise<void>;
  /** Shows `alert` at `date`, also while the app is closed. Replaces one with the same ID. */
  scheduleAlert(alert: PushAlert, date: Date): Promise<void>;
  listScheduledAlertIds(): Promise<string[]>;
  cancelAlert(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}

export async function registerDeviceToken({ value, platform }: DeviceToken): Promise<void> {
  await registerPushToken({ path: { token: value }, body: { platform } });
}
