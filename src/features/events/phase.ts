import type { Claim, ClaimStatus, EventState, EventSummary } from '@/api/generated/types.gen';
import { useServerTimeSelector } from '@/api/serverClock';

/** An event's state, with two cases of `closed` distinguished: `drawDue` and `cancelled`. */
export type EventPhase = EventState | 'drawDue' | 'cancelled';

function getEventPhase(event: EventSummary, serverTime: number): EventPhase {
  if (event.cancelledAt) return 'cancelled';
  if (event.state === 'draft' || event.state === 'announced') return event.state;
  // The synchronized clock lags by the network latency, so a response can be ahead of it.
  const now = Math.max(serverTime, Date.parse(event.serverTime));
  if (now < Date.parse(event.startsAt)) return 'upcoming';
  if (now < Date.parse(event.endsAt)) return 'open';
  return now < Date.parse(event.announceAt) ? 'closed' : 'drawDue';
}

/** Follows the server's clock, so it changes without a refetch. */
export function useEventPhase(event: EventSummary): EventPhase {
  return useServerTimeSelector((now) => getEventPhase(event, now));
}

/** A pending claim is `expired` from `claimBy`, also before the server has recorded that. */
export function useClaimStatus(claim: Claim | null | undefined): ClaimStatus | undefined {
  return useServerTimeSelector((now) =>
    claim?.status === 'pending' && now >= Date.parse(claim.claimBy) ? 'expired' : claim?.status,
  );
}

export function isForfeited(status: ClaimStatus | undefined): status is 'declined' | 'expired' {
  return status === 'declined' || status === 'expired';
}
