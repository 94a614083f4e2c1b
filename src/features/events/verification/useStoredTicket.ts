import type { Entry } from '@/api/generated/types.gen';
import { useStoredValue } from '@/query/useStoredValue';

export type StoredTicket = Pick<Entry, 'ticketId' | 'seedCommitment'>;

interface TicketStore {
  storedTicket: StoredTicket | null;
  storeTicket: (ticket: StoredTicket) => void;
  clearTicket: () => void;
}

/** The device's own copy of the member's ticket, against which the draw is verified. */
export function useStoredTicket(eventId: string): TicketStore {
  const [storedTicket, setStoredTicket] = useStoredValue<StoredTicket | null>(
    `ticket:${eventId}`,
    null,
  );
  return {
    storedTicket,
    // A later response must not replace the first commitment, or a changed seed would go undetected.
    storeTicket: ({ ticketId, seedCommitment }) =>
      setStoredTicket({ ticketId, seedCommitment: storedTicket?.seedCommitment ?? seedCommitment }),
    clearTicket: () => setStoredTicket(null),
  };
}
