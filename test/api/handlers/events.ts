import type { EntryWithEvent, EventDetail } from '@/api/generated/types.gen';

import { findById } from '../findById';
import { buildPage } from '../buildPage';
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
    ...buildPage(filterByState(query.state), query.page),
    counts: { open: filterByState('open').length, upcoming: filterByState('upcoming').length },
  }),
  getEvent: ({ path }) => findById(eventState.events, path.id),
  listMyEntries: ({ query }) => buildPage(eventState.entries, query.page),
  setEventReminder: () => undefined,
  deleteEventReminder: () => undefined,
};
