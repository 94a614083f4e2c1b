import type { EventState, EventSummary } from '@/api/generated/types.gen';
import { useServerTime } from '@/api/serverClock';

const MINUTE_MS = 60_000;

/** An event's state, with the two cases of `closed` that a manager treats differently. */
export type ManagedStatus = EventState | 'drawDue' | 'cancelled';

/** Follows the server's clock, so it changes without a refetch. */
export function useManagedStatus(event: EventSummary): ManagedStatus {
  const now = Math.max(useServerTime(MINUTE_MS), Date.parse(event.serverTime));
  if (event.cancelledAt) return 'cancelled';
  if (event.state === 'draft' || event.state === 'announced') return event.state;
  if (now < Date.parse(event.startsAt)) return 'upcoming';
  if (now < Date.parse(event.endsAt)) return 'open';
  return now < Date.parse(event.announceAt) ? 'closed' : 'drawDue';
}
