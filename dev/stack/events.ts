import { createEvent, publishEvent } from '@/api/generated/sdk.gen';
import type { EventDetail, NewEvent } from '@/api/generated/types.gen';

import { getKoreaTime, getTimeHoursAgo } from '../seed/times';
import type { Stack } from './stack';
import type { User } from './users';

export type EventTimes = Record<'startsAt' | 'endsAt' | 'announceAt', Date>;

/** By default, the event is open until tomorrow in Korea and has 2 delivered gifts. */
export async function createDraftEvent(
  manager: User,
  fields: Partial<NewEvent> = {},
): Promise<EventDetail> {
  const { data: event } = await createEvent({
    client: manager.client,
    body: {
      title: 'Patchwork Runner raffle',
      rules: 'One entry per person.',
      startsAt: getTimeHoursAgo(1).toISOString(),
      endsAt: getKoreaTime(1, 23).toISOString(),
      announceAt: getKoreaTime(2, 11).toISOString(),
      winnerCount: 2,
      ...fields,
    },
  });
  return event;
}

export async function createPublishedEvent(
  manager: User,
  fields?: Partial<NewEvent>,
): Promise<EventDetail> {
  const { id } = await createDraftEvent(manager, fields);
  const { data: event } = await publishEvent({ client: manager.client, path: { id } });
  return event;
}

/** Sets the times of an event and of its scheduled jobs, also to values that the API refuses. */
export async function moveEvent(
  { database }: Stack,
  eventId: string,
  { startsAt, endsAt, announceAt }: EventTimes,
): Promise<void> {
  const values = [eventId, startsAt, endsAt, announceAt];
  await database.query(
    'UPDATE events SET starts_at = $2, ends_at = $3, announce_at = $4 WHERE id = $1',
    values,
  );
  await database.query(
    `UPDATE jobs SET run_at = due_at
     FROM (VALUES (':open', $2::timestamptz), (':close', $3), (':announce', $4)) AS transition (suffix, due_at)
     WHERE kind = 'advance_event' AND unique_key = $1 || suffix`,
    values,
  );
}

/** Moves an event past `announceAt`, so that its draw can run. */
export function makeDrawDue(stack: Stack, eventId: string): Promise<void> {
  return moveEvent(stack, eventId, {
    startsAt: getTimeHoursAgo(48),
    endsAt: getTimeHoursAgo(2),
    announceAt: getTimeHoursAgo(1),
  });
}

/**
 * Enters `userIds` in a published event that has no other entries. It reads the secret seed to
 * assign the tickets, so that the draw ranks the users in the given order.
 */
export async function insertRankedEntries(
  { database }: Stack,
  eventId: string,
  userIds: string[],
): Promise<void> {
  await database.query(
    `WITH tickets AS (
         SELECT md5(random()::text) AS ticket_id FROM unnest($2::uuid[])
     ), ticket_list AS (
         SELECT encode(sha256(string_agg(ticket_id, chr(10) ORDER BY ticket_id::uuid)::bytea), 'hex') AS list_hash
         FROM tickets
     )
     INSERT INTO entries (event_id, ticket_id, user_id, size, created_at)
     SELECT id, ticket_id::uuid,
         $2[row_number() OVER (ORDER BY sha256((draw_seed || list_hash || ticket_id)::bytea))],
         sizes[1 + floor((random() + random()) / 2 * cardinality(sizes))],
         starts_at + random() * least(interval '1 day', now() - starts_at)
     FROM events, ticket_list, tickets
     WHERE id = $1`,
    [eventId, userIds],
  );
}
