import type { Claim, Entry } from '@/api/generated/types.gen';

import drawVector from '../../server/tests/draw-vector.json';
import { buildEvent, buildManagedClaim, type TestEvent } from './event';
import { buildId } from './id';

/** The draw that the server's tests also use. */
export { drawVector };

/** By default a pending entry that holds the first winning ticket of `drawVector`. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    eventId: 'raffle',
    userId: buildId(),
    ticketId: drawVector.winningTicketIds[0]!,
    seedCommitment: drawVector.seedCommitment,
    size: null,
    createdAt: '2026-01-03T01:00:00Z',
    result: 'pending',
    rank: null,
    isExcluded: false,
    claim: null,
    ...overrides,
  };
}

/** By default the claim is pending. */
export function buildWinningEntry(overrides: Partial<Claim> = {}): Entry {
  const claim = buildManagedClaim({ eventId: 'raffle', status: 'pending', claimedAt: null });
  return buildEntry({
    result: 'won',
    rank: getVectorRank(drawVector.winningTicketIds[0]!),
    claim: { ...claim, pickupCode: null, checkoutUrl: null, ...overrides },
  });
}

export function getVectorRank(ticketId: string) {
  return drawVector.rankedTicketIds.indexOf(ticketId) + 1;
}

/** The event whose draw is `drawVector`. */
export function buildAnnouncedEvent(overrides: Partial<TestEvent> = {}): TestEvent {
  return buildEvent({
    id: 'raffle',
    state: 'announced',
    endsAt: '2026-01-05T14:59:00Z',
    announceAt: '2026-01-06T02:00:00Z',
    drawnAt: '2026-01-06T02:00:00Z',
    seedCommitment: drawVector.seedCommitment,
    ticketListHash: drawVector.ticketListHash,
    winnerCount: drawVector.winnerCount,
    drawnWinnerCount: drawVector.winnerCount,
    entryCount: drawVector.ticketCount,
    ...overrides,
  });
}
