export const collabs = {
  limited: 'Limited',
  drops: 'Drops {{date}}',
  released: 'Released {{date}}',
  priceUnknown: 'Price TBA',
  picker: {
    title: 'Choose a collab',
    search: 'Search by product or brand',
    none: { title: 'No collabs yet', message: 'Collabs appear here once they are published.' },
    noResults: { title: 'No matches', message: 'Try the product’s name, or one of its brands.' },
  },
  detail: {
    about: 'About this collab',
    release: 'Release',
    retailPrice: 'Retail price',
    remind: 'Remind me',
    reminderOn: 'Reminder on',
    shop: 'Go to shop',
    preview: {
      draft: 'Preview of a draft. Only its partners’ managers can see it.',
      scheduled: 'Preview. Members will see it on {{date}}.',
      unpublished: 'Unpublished. Only its partners’ managers can see it.',
    },
  },
} as const;
