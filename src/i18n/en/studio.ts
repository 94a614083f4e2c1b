import { brands, categories, roles } from '@/i18n/en/studio/admin';
import { claims } from '@/i18n/en/studio/claims';
import { collabs } from '@/i18n/en/studio/collabs';
import { articles, conflict, picks } from '@/i18n/en/studio/editorial';
import { events } from '@/i18n/en/studio/events';
import { home } from '@/i18n/en/studio/home';

export const studio = {
  home,
  collabs,
  events,
  claims,
  articles,
  picks,
  conflict,
  brands,
  categories,
  roles,
  manage: 'Manage in Studio',
  saved: 'Changes saved',
  saveAndPreview: 'Save and preview',
  draftDeleted: 'Draft deleted',
  notNow: 'Not now',
  otherBrand: 'Another brand manages this.',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  preview: { title: 'What members see', openPage: 'Open full page' },
  schedule: {
    open: 'Schedule',
    change: 'Reschedule',
    publishAt: 'Publish on',
    submit: 'Save schedule',
  },
  filter: {
    label: 'Status',
    all: 'All',
    noMatches: 'Nothing with this status',
    showAll: 'Show all',
  },
  list: {
    tooMany: 'List up to {{max, number}}.',
    itemTooLong: 'Keep each one to {{max, number}} characters, with commas between them.',
  },
} as const;
