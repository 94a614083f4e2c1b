import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DrawProof, Entry, EventDetail } from '@/api/generated/types.gen';
import type { StoredTicket } from '@/features/events/verification/useStoredTicket';

/** In the order in which they are verified. */
export const VERIFICATION_STEPS = [
  'commitment',
  'ticketList',
  'inclusion',
  'winners',
  'result',
] as const;

export type VerificationStep = (typeof VERIFICATION_STEPS)[number];

const TICKET_ID_PATTERN = /^[0-9a-f]{32}$/;
/** A ticket ID and its newline. */
const LINE_LENGTH = 33;
/** The characters hashed between two yields to the event loop. */
const CHUNK_LENGTH = 250 * LINE_LENGTH;

export interface DrawEvidence {
  proof: DrawProof;
  ticketList: string;
  /** The values that the event published before the draw. */
  event: Pick<EventDetail, 'seedCommitment' | 'ticketListHash' | 'winnerCount'>;
  /** The member's ticket, or null if they did not enter. */
  ticket: StoredTicket | null;
  /** The outcome that the server reported to the member. */
  entry: Pick<Entry, 'rank' | 'result'> | null;
}

export interface Verification {
  /** The first step that failed, or null if all passed. */
  failedStep: VerificationStep | null;
  /** The member's recomputed rank. Null without a ticket or after a failure. */
  rank: number | null;
  ticketCount: number;
}

interface VerificationOptions {
  /** Receives the processed fraction of the ticket list after each chunk. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

interface ScoredTicket {
  ticketId: string;
  score: string;
}

function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** Ranks tickets incrementally. It retains only the prize holders, so memory does not grow with the list. */
class Ranking {
  ticketCount = 0;
  /** False once a ticket is malformed, repeated or out of order. */
  isWellFormed = true;
  private prizeHolders: ScoredTicket[] = [];
  private hasOwnTicket = false;
  private lowerScoreCount = 0;
  private previousTicketId = '';
  private readonly prefixHasher: ReturnType<typeof sha256.create>;
  private readonly excludedTicketIds: Set<string>;
  private readonly prizeHolderCount: number;
  private readonly ownScore: string | null;

  constructor(proof: DrawProof, winnerCount: number, ownTicketId: string | undefined) {
    this.prefixHasher = sha256.create().update(utf8ToBytes(proof.drawSeed + proof.ticketListHash));
    this.excludedTicketIds = new Set(proof.excludedTicketIds);
    this.prizeHolderCount = winnerCount + proof.promotedTicketIds.length;
    this.ownScore = ownTicketId === undefined ? null : this.computeScore(ownTicketId);
  }

  addTickets(ticketIds: string[]): void {
    const cutoffScore = this.prizeHolders[this.prizeHolderCount - 1]?.score;
    for (const ticketId of ticketIds) {
      const score = this.computeScore(ticketId);
      this.isWellFormed &&= TICKET_ID_PATTERN.test(ticketId) && ticketId > this.previousTicketId;
      this.previousTicketId = ticketId;
      this.hasOwnTicket ||= score === this.ownScore;
      if (this.ownScore !== null && score < this.ownScore) this.lowerScoreCount++;
      const isWithinCutoff = cutoffScore === undefined || score < cutoffScore;
      if (isWithinCutoff && !this.excludedTicketIds.has(ticketId)) {
        this.prizeHolders.push({ ticketId, score });
      }
    }
    this.ticketCount += ticketIds.length;
    this.prizeHolders = this.prizeHolders
      .sort((left, right) => (left.score < right.score ? -1 : 1))
      .slice(0, this.prizeHolderCount);
  }

  getOwnRank(): number | null {
    return this.hasOwnTicket ? this.lowerScoreCount + 1 : null;
  }

  /** The winners and then the promoted tickets, in rank order. */
  listPrizeHolderIds(): string[] {
    return this.prizeHolders.map(({ ticketId }) => ticketId);
  }

  private computeScore(ticketId: string): string {
    return bytesToHex(this.prefixHasher.clone().update(utf8ToBytes(ticketId)).digest());
  }
}

function findFailedStep(
  { proof, event, ticket, entry }: DrawEvidence,
  ranking: Ranking,
  listHash: string,
): VerificationStep | null {
  const rank = ranking.getOwnRank();
  const prizeHolderIds = ranking.listPrizeHolderIds();
  const holdsPrize = ticket !== null && prizeHolderIds.includes(ticket.ticketId);
  const hasPassed: Record<VerificationStep, boolean> = {
    commitment: hashText(proof.drawSeed) === (ticket ?? event).seedCommitment,
    ticketList:
      ranking.isWellFormed &&
      listHash === proof.ticketListHash &&
      listHash === event.ticketListHash,
    inclusion: ticket === null || rank !== null,
    winners:
      prizeHolderIds.slice(0, event.winnerCount).join() === proof.winningTicketIds.join() &&
      prizeHolderIds.slice(event.winnerCount).join() === proof.promotedTicketIds.join(),
    // `won` without `holdsPrize` is valid: the member may have been promoted since `proof` was fetched.
    result: ticket === null || (entry?.rank === rank && (!holdsPrize || entry.result === 'won')),
  };
  return VERIFICATION_STEPS.find((step) => !hasPassed[step]) ?? null;
}

/** Recomputes a draw in chunks, yielding to the event loop after each. Rejects when `signal` aborts. */
export async function verifyDraw(
  evidence: DrawEvidence,
  { onProgress, signal }: VerificationOptions = {},
): Promise<Verification> {
  const { proof, ticketList, event, ticket } = evidence;
  const ranking = new Ranking(proof, event.winnerCount, ticket?.ticketId);
  const listHasher = sha256.create();
  for (let offset = 0; offset < ticketList.length; offset += CHUNK_LENGTH) {
    if (signal?.aborted) throw new Error(`verifyDraw was aborted at offset ${offset}`);
    const chunk = ticketList.slice(offset, offset + CHUNK_LENGTH);
    listHasher.update(utf8ToBytes(chunk));
    ranking.addTickets(chunk.replace(/\n$/, '').split('\n'));
    onProgress?.((offset + chunk.length) / ticketList.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  const failedStep = findFailedStep(evidence, ranking, bytesToHex(listHasher.digest()));
  return {
    failedStep,
    rank: failedStep ? null : ranking.getOwnRank(),
    ticketCount: ranking.ticketCount,
  };
}
