import type { Notification } from '@/api/generated/types.gen';

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  const body = fields.body ?? 'Hanul Athletic just announced Patchwork Runner';
  return {
    id: 'notification-1',
    kind: 'new_collab',
    targetType: 'collab',
    targetId: 'collab-1',
    body,
    bodySegments: [{ text: body, isEmphasized: false }],
    actor: null,
    logo: null,
    thumbnail: null,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  };
}
