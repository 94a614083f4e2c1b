import type { NotificationReference } from '@/api/generated/types.gen';
import { createStoredPreference } from '@/lib/storedPreference';
import {
  registerDeviceToken,
  type DeviceToken,
  type PushAlert,
  type PushGateway,
  type PushPermission,
} from '@/services/pushGateway';

/** `setTimeout` treats a longer delay as zero. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function subscribe<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** An in-memory PushGateway. PushBanner displays its alerts; scheduled ones end with the process. */
export class FakePushGateway implements PushGateway {
  readonly permission = createStoredPreference<PushPermission>('dev.pushPermission', [
    'undetermined',
    'granted',
    'denied',
  ]);
  readonly shownAlerts = new Map<string, PushAlert>();
  readonly token: DeviceToken = {
    value: `fake-${Math.random().toString(36).slice(2)}`,
    platform: 'android',
  };
  hasExactScheduling = true;
  badgeCount = 0;
  private readonly timeouts = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly showHandlers = new Set<(alert: PushAlert | null) => void>();
  private readonly receiveHandlers = new Set<(reference: NotificationReference) => void>();
  private readonly openHandlers = new Set<(reference: NotificationReference) => void>();

  /** Delivers `alert` as a remote push. */
  emitPush(alert: PushAlert): void {
    this.receiveHandlers.forEach((handler) => handler(alert));
    void this.showAlert(alert);
  }

  tapAlert(reference: NotificationReference): void {
    this.openHandlers.forEach((handler) => handler(reference));
  }

  /** Reports each alert to display, and null when all are removed. */
  onShow(handler: (alert: PushAlert | null) => void): () => void {
    return subscribe(this.showHandlers, handler);
  }

  async getPermission(): Promise<PushPermission> {
    await this.permission.load();
    return this.permission.get();
  }

  async requestPermission(): Promise<PushPermission> {
    if ((await this.getPermission()) === 'undetermined') await this.permission.set('granted');
    return this.permission.get();
  }

  onToken(handler: (token: DeviceToken) => void): () => void {
    const timeout = setTimeout(() => handler(this.token));
    return () => clearTimeout(timeout);
  }

  register(token: DeviceToken): Promise<void> {
    return registerDeviceToken(token);
  }

  async unregister(): Promise<void> {
    this.timeouts.forEach((timeout) => clearTimeout(timeout));
    this.timeouts.clear();
    this.shownAlerts.clear();
    this.badgeCount = 0;
    this.showHandlers.forEach((handler) => handler(null));
  }

  onReceive(handler: (reference: NotificationReference) => void): () => void {
    return subscribe(this.receiveHandlers, handler);
  }

  onOpen(handler: (reference: NotificationReference) => void): () => void {
    return subscribe(this.openHandlers, handler);
  }

  /** Unlike a phone, it also shows alerts before the prompt: seeded accounts follow brands already. */
  async showAlert(alert: PushAlert): Promise<void> {
    if (this.permission.get() === 'denied' || this.shownAlerts.has(alert.id)) return;
    this.shownAlerts.set(alert.id, alert);
    this.showHandlers.forEach((handler) => handler(alert));
  }

  async scheduleAlert(alert: PushAlert, date: Date): Promise<void> {
    clearTimeout(this.timeouts.get(alert.id));
    const delayMs = Math.min(date.getTime() - Date.now(), MAX_TIMEOUT_MS);
    const timeout = setTimeout(() => {
      this.timeouts.delete(alert.id);
      void this.showAlert(alert);
    }, delayMs);
    this.timeouts.set(alert.id, timeout);
  }

  async listScheduledAlertIds(): Promise<string[]> {
    return [...this.timeouts.keys()];
  }

  async cancelAlert(id: string): Promise<void> {
    clearTimeout(this.timeouts.get(id));
    this.timeouts.delete(id);
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }
}
