import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import { cancelEvent, createEventNotice, setEventReminder } from '@/api/generated/sdk.gen';
import type { NewEvent } from '@/api/generated/types.gen';

import {
  createDraftEvent,
  createPublishedEvent,
  type EventTimes,
  insertRankedEntries,
  moveEvent,
} from '../stack/events';
import { getBrandManager } from './brands';
import { seedDraws } from './claims';
import type { SeedContext } from './context';
import { draftEvent, type EventSeed, publishedEvents } from './data/events';
import { backdateNotifications } from './notifications';
import { getKoreaTime } from './times';

export async function seedEvents(context: SeedContext): Promise<void> {
  for (const event of publishedEvents) await seedPublishedEvent(context, event);
  const draft = await createDraftEvent(
    context.getUser('manager'),
    buildFields(context, draftEvent),
  );
  context.addId('event', draftEvent.key, draft.id);
  await setEventReminder({
    client: context.getUser('member').client,
    path: { id: context.getId('event', 'dancheong-varsity') },
  });
  await createEventNotice({
    client: context.getUser('manager').client,
    path: { id: context.getId('event', 'celadon-court') },
    body: { body: 'This model runs narrow. If you are between sizes, enter with the larger one.' },
  });
  await seedCancellation(context);
  await seedDraws(context);
}

function getEventTimes({ dayOffsets: [startOffset, endOffset] }: EventSeed): EventTimes {
  return {
    startsAt: getKoreaTime(startOffset, 10),
    endsAt: subMinutes(getKoreaTime(endOffset + 1, 0), 1),
    announceAt: getKoreaTime(endOffset + 1, 11),
  };
}

/** The API refuses an end in the past, so such an event is created open and then moved. */
function buildFields(context: SeedContext, event: EventSeed): NewEvent {
  const { startsAt, endsAt, announceAt } = getEventTimes(event);
  const earliestEnd = getKoreaTime(1, 1);
  return {
    ...event.terms,
    collabId: context.getId('collab', event.collabKey ?? event.key),
    startsAt: startsAt.toISOString(),
    endsAt: max([endsAt, earliestEnd]).toISOString(),
    announceAt: max([announceAt, earliestEnd]).toISOString(),
  };
}

async function seedPublishedEvent(context: SeedContext, event: EventSeed): Promise<void> {
  const manager = getBrandManager(context, event.brandKey);
  const { id } = await createPublishedEvent(manager, buildFields(context, event));
  context.addId('event', event.key, id);

  const userIds = context.sampleBackgroundMembers(event.backgroundEntryCount ?? 0);
  for (const [userKey, rank] of Object.entries(event.ranks ?? {})) {
    userIds.splice(rank - 1, 0, context.getId('user', userKey));
  }
  await insertRankedEntries(context.stack, id, userIds);

  const times = getEventTimes(event);
  await backdateNotifications(context, id, times.startsAt);
  await moveEvent(context.stack, id, times);
}

async function seedCancellation(context: SeedContext): Promise<void> {
  const id = context.getId('event', 'tiger-beanie');
  const { data: event } = await cancelEvent({
    client: getBrandManager(context, 'soft-hours').client,
    path: { id },
    body: { reason: 'The batch failed our color check. We will run the giveaway again soon.' },
  });
  await backdateNotifications(context, id, new Date(event.endsAt));
  await context.stack.database.query('UPDATE events SET cancelled_at = ends_at WHERE id = $1', [
    id,
  ]);
}
