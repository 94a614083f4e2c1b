import type { EntryWithEvent, EventDetail } from '@/api/generated/types.gen';

import { findById } from '../findById';
import { paginate } from '../paginate';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const eventState = defineState(() => ({
  events: [] as EventDetail[],
  entries: [] as EntryWithEvent[],
}));

function filterByState(state: string | undefined) {
  return eventState.events.filter((event) => !state || event.state === state);
}

export const handlers: Handlers = {
  listEvents: ({ query }) => ({
    ...paginate(filterByState(query.state), query.page),
    counts: { open: filterByState('open').length, upcoming: filterByState('upcoming').length },
  }),
  getEvent: ({ path }) => findById(eventState.events, path.id),
  listMyEntries: ({ query }) => paginate(eventState.entries, query.page),
  setEventReminder: () => undefined,
  deleteEventReminder: () => undefined,
};
