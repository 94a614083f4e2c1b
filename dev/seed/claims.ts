import { claimPrize, declinePrize, getEvent, runDraw } from '@/api/generated/sdk.gen';

import { getBrandManager } from './brands';
import type { SeedContext } from './context';
import { deliveryAddresses } from './data/events';
import { backdateNotifications } from './notifications';

interface DrawSeed {
  eventKey: string;
  brandKey: string;
  /** The winner who declines, so that the next rank is promoted. */
  decliningUserKey?: string;
  /** The winner whose claim stays pending. */
  pendingUserKey?: string;
  /** The other claims are fulfilled up to this rank, then claimed up to `lastClaimedRank`. */
  lastFulfilledRank: number;
  lastClaimedRank: number;
}

const draws: DrawSeed[] = [
  { eventKey: 'dancheong-court', brandKey: 'hanul', lastFulfilledRank: 30, lastClaimedRank: 30 },
  { eventKey: 'violet-puffer', brandKey: 'ridge', lastFulfilledRank: 13, lastClaimedRank: 15 },
  {
    eventKey: 'tiger-high-popup',
    brandKey: 'hanul',
    decliningUserKey: 'taeo',
    pendingUserKey: 'member',
    lastFulfilledRank: 10,
    lastClaimedRank: 12,
  },
  {
    eventKey: 'ink-high',
    brandKey: 'hanul',
    decliningUserKey: 'taeo',
    pendingUserKey: 'member',
    lastFulfilledRank: 43,
    lastClaimedRank: 55,
  },
];

export async function seedDraws(context: SeedContext): Promise<void> {
  for (const draw of draws) await seedDraw(context, draw);

  const { client } = context.getUser('member');
  await claimPrize({ client, path: { id: context.getId('event', 'tiger-high-popup') }, body: {} });
}

async function seedDraw(context: SeedContext, draw: DrawSeed): Promise<void> {
  const path = { id: context.getId('event', draw.eventKey) };
  const { client } = getBrandManager(context, draw.brandKey);
  await runDraw({ client, path });
  const { data: event } = await getEvent({ client, path });
  await backdateNotifications(context, path.id, new Date(event.announceAt));
  if (draw.decliningUserKey) {
    await declinePrize({ client: context.getUser(draw.decliningUserKey).client, path });
  }
  await advanceClaims(context, path.id, draw);
  await backdateDraw(context, path.id);
}

/** Moves the draw and the deadlines of its claims back to `announceAt`. */
async function backdateDraw({ stack }: SeedContext, eventId: string): Promise<void> {
  await stack.database.query(
    `WITH event AS (UPDATE events SET drawn_at = announce_at WHERE id = $1 RETURNING drawn_at)
     UPDATE claims SET created_at = drawn_at, claim_by = drawn_at + (claim_by - created_at),
         remind_at = drawn_at + (remind_at - created_at)
     FROM event WHERE event_id = $1 AND NOT is_promotion`,
    [eventId],
  );
}

/** Writes the claims directly, because background members have no session. */
async function advanceClaims(context: SeedContext, eventId: string, draw: DrawSeed): Promise<void> {
  const pendingUserId = draw.pendingUserKey && context.getId('user', draw.pendingUserKey);
  await context.stack.database.query(
    `UPDATE claims SET
         status = CASE WHEN rank <= $3 THEN 'fulfilled'::claim_status ELSE 'claimed' END,
         claimed_at = announce_at + rank * interval '4 minutes',
         fulfill_by = announce_at + rank * interval '4 minutes' + fulfillment_period_days * interval '24 hours',
         fulfilled_at = CASE WHEN rank <= $3 THEN announce_at + interval '7 hours' END,
         delivery = CASE fulfillment_method WHEN 'delivery' THEN $5::jsonb -> (rank % jsonb_array_length($5)) END,
         tracking_number = CASE WHEN fulfillment_method = 'delivery' AND rank <= $3
             THEN 'CJ대한통운 6800-0000-' || 1000 + rank END
     FROM events
     WHERE events.id = $1 AND event_id = $1 AND status = 'pending' AND rank <= $4
         AND user_id IS DISTINCT FROM $2`,
    [
      eventId,
      pendingUserId,
      draw.lastFulfilledRank,
      draw.lastClaimedRank,
      JSON.stringify(deliveryAddresses),
    ],
  );
}
