import { createEntry } from '@/api/generated/sdk.gen';

import { createMemberClient, getMemberId, staffIndex } from '../../bench/support/members';
import { createPublishedEvent } from '../../dev/stack/events';
import type { Stack } from '../../dev/stack/stack';
import type { Workload } from './load';
import { getMember } from './members';

export interface Ticket {
  userId: string;
  ticketId: string;
}

/** Publishes an event. Each request of the workload enters another member. */
export async function createEntryWorkload(stack: Stack): Promise<Workload<Ticket>> {
  const manager = await getMember(stack, staffIndex);
  const { id } = await createPublishedEvent(manager);
  return {
    clientCount: 16,
    phaseLength: 50,
    sendRequest: async (memberIndex) => {
      const client = createMemberClient(stack, memberIndex);
      const { data: entry } = await createEntry({ client, path: { id } });
      return { userId: getMemberId(memberIndex), ticketId: entry.ticketId };
    },
  };
}

export async function listStoredTickets({ database }: Stack): Promise<Ticket[]> {
  const { rows } = await database.query<Ticket>(
    'SELECT user_id AS "userId", format_ticket_id(ticket_id) AS "ticketId" FROM entries',
  );
  return sortTickets(rows);
}

export function sortTickets(tickets: Ticket[]): Ticket[] {
  return [...tickets].sort((first, second) => first.userId.localeCompare(second.userId));
}
