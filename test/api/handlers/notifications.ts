import type { Notification } from '@/api/generated/types.gen';

import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const notificationState = defineState(() => ({ items: [] as Notification[] }));

export const handlers: Handlers = {
  listNotifications: ({ query }) => buildPage(notificationState.items, query?.page),
  getUnreadNotificationCount: () => ({
    count: notificationState.items.filter((item) => item.readAt === null).length,
  }),
  markNotificationsRead: ({ body: { ids } }) => {
    for (const item of notificationState.items) {
      if (!ids || ids.includes(item.id)) item.readAt ??= new Date().toISOString();
    }
  },
  listNotificationPreferences: () => buildPage([{ kind: 'new_collab', enabled: true }]),
  setNotificationPreference: ({ path, body }) => ({ kind: path.kind, enabled: body.enabled }),
  registerPushToken: () => undefined,
  setDeviceReminder: () => undefined,
  deleteDeviceReminder: () => undefined,
};
