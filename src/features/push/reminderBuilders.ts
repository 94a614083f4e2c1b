import type { Collab, EventDetail } from '@/api/generated/types.gen';
import type { DeviceReminder } from '@/features/push/deviceReminders';

export function buildReleaseReminder(collab: Collab): DeviceReminder {
  return {
    kind: 'release',
    targetType: 'collab',
    targetId: collab.id,
    title: collab.title,
    firesAt: collab.releaseAt,
    isEnabled: collab.hasReminder && collab.status === 'published',
  };
}

export function buildOpeningReminder(event: EventDetail): DeviceReminder {
  return {
    kind: 'event_open',
    targetType: 'event',
    targetId: event.id,
    title: event.title,
    firesAt: event.startsAt,
    isEnabled: event.hasReminder && !event.cancelledAt,
  };
}

export function buildResultReminder(event: EventDetail): DeviceReminder {
  return {
    kind: 'event_result',
    targetType: 'event',
    targetId: event.id,
    title: event.title,
    firesAt: event.announceAt,
    isEnabled: event.entry?.result === 'pending' && !event.cancelledAt,
  };
}
